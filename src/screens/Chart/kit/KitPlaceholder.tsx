import type { ComponentProps } from 'react';

import { Card } from '../../../components/common/Card';
import { CardPlaceholder } from '../../../components/common/CardPlaceholder';

/** A panel's content while it loads, as wide as the outlined cards that replace it. */
export function KitPlaceholder({ query }: ComponentProps<typeof CardPlaceholder>) {
  return (
    <Card isOutlined>
      <CardPlaceholder query={query} />
    </Card>
  );
}

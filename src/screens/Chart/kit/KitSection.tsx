import type { ReactNode } from 'react';

import { Card } from '../../../components/common/Card';
import { RowList } from '../../../components/common/ListRow';
import { Section } from '../../../components/common/Section';

/** A titled card of rows. It renders nothing without rows. */
export function KitSection({ title, children }: { title: string; children: ReactNode[] }) {
  return (
    children.length > 0 && (
      <Section title={title}>
        <Card isOutlined isList>
          <RowList>{children}</RowList>
        </Card>
      </Section>
    )
  );
}

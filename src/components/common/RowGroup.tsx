import { Children, type ReactNode } from 'react';

import { Card } from './Card';
import { RowList } from './ListRow';
import { Section } from './Section';

/** A card of rows under an optional heading. It renders nothing without rows. */
export function RowGroup({ title, children }: { title?: string; children: ReactNode }) {
  if (Children.toArray(children).length === 0) {
    return null;
  }
  const card = (
    <Card isList>
      <RowList>{children}</RowList>
    </Card>
  );
  return title ? <Section title={title}>{card}</Section> : card;
}

import type { ReactNode } from 'react';

import { Row, Stack } from './Layout';

/** Two form fields of equal width, side by side. */
export function FieldPair({ children: [first, second] }: { children: [ReactNode, ReactNode] }) {
  return (
    <Row gap="md" align="flex-start">
      <Stack fill>{first}</Stack>
      <Stack fill>{second}</Stack>
    </Row>
  );
}

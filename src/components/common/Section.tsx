import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { Stack } from './Layout';

/** A muted heading above a card or a control. */
export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Stack gap="sm">
      <AppText role="heading" variant="label" color="muted">
        {title}
      </AppText>
      {children}
    </Stack>
  );
}

import type { ReactNode } from 'react';

import { AppText } from '../../../components/common/AppText';
import { Stack } from '../../../components/common/Layout';

/** Shows an action above a line that states its effect. */
export function CaptionedAction({ caption, children }: { caption: string; children: ReactNode }) {
  return (
    <Stack gap="xs">
      {children}
      <AppText variant="caption" color="muted" align="center">
        {caption}
      </AppText>
    </Stack>
  );
}

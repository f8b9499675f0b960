import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { fontScaleLimits, textStyles } from '../../styles/typography';

import { Stack } from './Layout';

/** Centers an icon or a dot on the first line of the text beside it, at any system text size. */
export function LineMarker({ width, children }: { width?: number; children: ReactNode }) {
  const fontScale = Math.min(useWindowDimensions().fontScale, fontScaleLimits.default);
  const height = textStyles.detail.lineHeight * fontScale;
  return (
    <Stack align="center" justify="center" style={{ width, height }}>
      {children}
    </Stack>
  );
}

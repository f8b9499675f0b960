import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { colors } from '../../styles/colors';
import { fontScaleLimits, textStyles } from '../../styles/typography';
import { AppText } from '../common/AppText';
import { layoutStyles, Row, Stack } from '../common/Layout';

const MARKER_SIZE = 14;

export function AlertLine({ text }: { text: string }) {
  return (
    <Row align="flex-start">
      <LineMarker>
        <TriangleAlert size={MARKER_SIZE} color={colors.danger} />
      </LineMarker>
      <AppText variant="label" color="danger" style={layoutStyles.fill}>
        {text}
      </AppText>
    </Row>
  );
}

/** Centers an icon or a dot on the first line of the text beside it, at any system text size. */
export function LineMarker({ children }: { children: ReactNode }) {
  const fontScale = Math.min(useWindowDimensions().fontScale, fontScaleLimits.default);
  const height = textStyles.detail.lineHeight * fontScale;
  return (
    <Stack align="center" justify="center" style={{ width: MARKER_SIZE, height }}>
      {children}
    </Stack>
  );
}

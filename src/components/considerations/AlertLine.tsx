import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';

import { colors } from '../../styles/colors';
import { textStyles } from '../../styles/typography';
import { AppText } from '../common/AppText';
import { layoutStyles, Row, Stack } from '../common/Layout';

const MARKER_SIZE = 14;

export function AlertLine({ text }: { text: string }) {
  return (
    <Row align="flex-start">
      <Stack style={lineStyles.marker}>
        <TriangleAlert size={MARKER_SIZE} color={colors.danger} />
      </Stack>
      <AppText variant="label" color="danger" style={layoutStyles.fill}>
        {text}
      </AppText>
    </Row>
  );
}

export const lineStyles = StyleSheet.create({
  /** Centers an icon or a dot on the first line of the text beside it. */
  marker: {
    width: MARKER_SIZE,
    height: textStyles.detail.lineHeight,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

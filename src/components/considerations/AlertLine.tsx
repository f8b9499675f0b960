import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { colors } from '../../styles/colors';
import { AppText } from '../common/AppText';
import { layoutStyles, Row } from '../common/Layout';
import { LineMarker } from '../common/LineMarker';

export const MARKER_SIZE = 14;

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

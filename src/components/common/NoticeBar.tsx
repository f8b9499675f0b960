import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useContext } from 'react';
import { StyleSheet } from 'react-native';

import { colors, tones } from '../../styles/colors';
import { radii, spacing } from '../../styles/metrics';

import { AppText } from './AppText';
import { layoutStyles, Row } from './Layout';
import { IsInSheetContext } from './Sheet';

/** The thin bar above content that may be out of date. */
export function NoticeBar({ message }: { message: string }) {
  const isInSheet = useContext(IsInSheetContext);
  return (
    <Row role="alert" justify="center" style={[styles.bar, isInSheet && styles.rounded]}>
      <CloudOff size={14} color={colors.warning} />
      <AppText
        variant="caption"
        weight="semibold"
        color="warning"
        isDense
        style={layoutStyles.shrink}
      >
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    backgroundColor: tones.warning.background,
  },
  rounded: { borderRadius: radii.field },
});

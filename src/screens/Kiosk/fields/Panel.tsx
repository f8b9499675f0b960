import { StyleSheet } from 'react-native';

import { Stack, type StackProps } from '../../../components/common/Layout';
import { colors } from '../../../styles/colors';
import { radii, spacing } from '../../../styles/metrics';

/** A tinted group within a step's card. */
export function Panel(stackProps: Omit<StackProps, 'style'>) {
  return <Stack gap="md" style={styles.panel} {...stackProps} />;
}

const styles = StyleSheet.create({
  panel: { padding: spacing.md, borderRadius: radii.card, backgroundColor: colors.background },
});

import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { colors } from '../../styles/colors';
import { sizes, spacing, type SpacingName } from '../../styles/metrics';

export interface StackProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  fill?: boolean;
}

export function Stack({ gap = 'none', align, justify, fill, style, ...viewProps }: StackProps) {
  return (
    <View
      style={[
        {
          rowGap: spacing[gap],
          columnGap: spacing[gap],
          alignItems: align,
          justifyContent: justify,
        },
        fill && layoutStyles.fill,
        style,
      ]}
      {...viewProps}
    />
  );
}

export function Row({ wrap, style, ...stackProps }: StackProps & { wrap?: boolean }) {
  return (
    <Stack
      gap="sm"
      align="center"
      style={[styles.row, wrap && styles.wrap, style]}
      {...stackProps}
    />
  );
}

export function Divider() {
  return <View style={styles.divider} />;
}

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  centeredColumn: { width: '100%', maxWidth: sizes.contentMaxWidth, alignSelf: 'center' },
  /** The `contentContainerStyle` of a screen's scroll view or list. */
  scrollContent: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    padding: spacing.lg,
    gap: spacing.md,
  },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  divider: { height: 1, backgroundColor: colors.border },
});

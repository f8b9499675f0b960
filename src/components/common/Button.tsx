import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { colors, tones } from '../../styles/colors';
import { radii, sizes, spacing } from '../../styles/metrics';

import { AppText } from './AppText';
import { layoutStyles } from './Layout';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: tones.solid,
  tinted: tones.primary,
  outline: { foreground: colors.text, background: colors.surface },
  link: { foreground: colors.primary, background: colors.transparent },
  warning: { foreground: colors.inverse, background: colors.warning },
  warningTinted: tones.warning,
  danger: { foreground: colors.inverse, background: colors.danger },
  dangerTinted: tones.danger,
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: LucideIcon;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Takes the free space of a row. */
  fill?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isCompact,
  isLoading,
  isDisabled,
  fill,
  accessibilityLabel,
  style,
}: ButtonProps) {
  const { foreground, background } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: background },
        variant === 'outline' && styles.outline,
        isCompact && styles.compact,
        isDisabled && styles.disabled,
        fill && styles.fill,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={foreground} />}
      {Icon && !isLoading && <Icon size={20} color={foreground} />}
      <AppText
        variant={isCompact ? 'label' : 'strong'}
        align="center"
        style={[layoutStyles.shrink, { color: foreground }]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  outline: { borderWidth: 1, borderColor: colors.borderStrong },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  disabled: { opacity: 0.45 },
  fill: { flexGrow: 1, flexShrink: 1 },
});

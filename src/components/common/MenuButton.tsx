import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, type Tone, tones } from '../../styles/colors';
import { radii, sizes, spacing } from '../../styles/metrics';

import { AppText } from './AppText';
import { layoutStyles } from './Layout';
import { Touchable } from './Touchable';

interface MenuButtonProps {
  /** What the button chooses, for screen readers. */
  label: string;
  value: string;
  onPress: () => void;
  icon?: LucideIcon;
  tone?: Tone;
  isLoading?: boolean;
}

/** Shows a current choice, and opens the sheet that changes it. */
export function MenuButton({
  label,
  value,
  onPress,
  icon: Icon,
  tone,
  isLoading,
}: MenuButtonProps) {
  const color = tone ? tones[tone].foreground : colors.text;
  return (
    <Touchable
      aria-label={`${label}: ${value}`}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      style={[styles.button, tone ? { backgroundColor: tones[tone].background } : styles.outline]}
    >
      {Icon && <Icon size={18} color={tone ? color : colors.primary} />}
      <AppText variant="label" numberOfLines={1} isDense style={[layoutStyles.shrink, { color }]}>
        {value}
      </AppText>
      {isLoading ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        <ChevronDown size={16} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm - 2,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
  },
  outline: { borderWidth: 1, borderColor: colors.borderStrong },
});

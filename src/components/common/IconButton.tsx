import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { type ColorName, colors } from '../../styles/colors';
import { radii, sizes } from '../../styles/metrics';

import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorName;
  isSolid?: boolean;
  isLoading?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  color = 'text',
  isSolid,
  isLoading,
}: IconButtonProps) {
  const iconColor = isSolid ? colors.inverse : colors[color];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      style={[styles.button, isSolid && styles.solid]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={iconColor} />
      ) : (
        <Icon size={24} color={iconColor} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  solid: { borderRadius: radii.round, backgroundColor: colors.primary },
});

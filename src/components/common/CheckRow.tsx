import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';

import { colors } from '../../styles/colors';
import { radii, sizes, spacing } from '../../styles/metrics';

import { AppText } from './AppText';
import { Stack } from './Layout';
import { Touchable } from './Touchable';

interface CheckRowProps {
  label: string;
  description?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  role?: 'checkbox' | 'radio';
  isDisabled?: boolean;
}

export function CheckRow({
  label,
  description,
  isChecked,
  onChange,
  role = 'checkbox',
  isDisabled,
}: CheckRowProps) {
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <Stack
        align="center"
        justify="center"
        style={[styles.box, role === 'radio' && styles.round, isChecked && styles.checked]}
      >
        {isChecked && <Check size={18} strokeWidth={3} color={colors.inverse} />}
      </Stack>
      <Stack fill>
        <AppText>{label}</AppText>
        {!!description && (
          <AppText variant="detail" color="muted">
            {description}
          </AppText>
        )}
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  box: {
    width: 26,
    height: 26,
    borderRadius: radii.field,
    borderWidth: 2,
    borderColor: colors.faint,
  },
  round: { borderRadius: radii.round },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
});

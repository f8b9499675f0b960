import Delete from 'lucide-react-native/icons/delete';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { applyKey, BACKSPACE_KEY } from '../../domain/keypad';
import { usePlatform } from '../../hooks/useRuntime';
import { colors } from '../../styles/colors';
import { radii, sizes } from '../../styles/metrics';
import { fontScaleLimits, textStyles } from '../../styles/typography';

import { AppText } from './AppText';
import { Row, Stack } from './Layout';
import { TextField, type TextFieldProps } from './TextField';
import { Touchable } from './Touchable';

const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['.', '0', BACKSPACE_KEY],
];

interface KeypadProps {
  value: string;
  onChange: (value: string) => void;
  /** Keys in a fourth column. */
  extraKeys?: { label: string; onPress: () => void }[];
}

/** A number pad with keys large enough for gloves. */
export function Keypad({ value, onChange, extraKeys = [] }: KeypadProps) {
  const { t } = useTranslation();
  const { triggerHaptic } = usePlatform();

  function pressKey(key: string) {
    triggerHaptic('selection');
    onChange(applyKey(value, key));
  }

  return (
    <Row align="stretch">
      <Stack gap="sm" style={styles.digits}>
        {KEY_ROWS.map(keys => (
          <Row key={keys[0]}>
            {keys.map(key => (
              <Touchable
                key={key}
                aria-label={key === BACKSPACE_KEY ? t('common.backspace') : key}
                onPress={() => pressKey(key)}
                style={styles.key}
              >
                {key === BACKSPACE_KEY ? (
                  <Delete size={24} color={colors.text} />
                ) : (
                  <AppText variant="title" isDense>
                    {key}
                  </AppText>
                )}
              </Touchable>
            ))}
          </Row>
        ))}
      </Stack>
      {extraKeys.length > 0 && (
        <Stack fill gap="sm">
          {extraKeys.map(({ label, onPress }) => (
            <Touchable key={label} onPress={onPress} style={[styles.key, styles.extraKey]}>
              <AppText variant="title" color="primary" isDense>
                {label}
              </AppText>
            </Touchable>
          ))}
        </Stack>
      )}
    </Row>
  );
}

/** Shows what a `Keypad` types. It also takes a hardware keyboard, but never opens the on-screen one. */
export function KeypadDisplay({ unit, ...fieldProps }: TextFieldProps & { unit?: string }) {
  return (
    <TextField
      showSoftInputOnFocus={false}
      autoCorrect={false}
      trailing={
        <AppText variant="label" color="primary" isDense>
          {unit}
        </AppText>
      }
      placeholderTextColor={colors.faint}
      maxFontSizeMultiplier={fontScaleLimits.dense}
      style={styles.display}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  digits: { flex: 3 },
  key: {
    flex: 1,
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.background,
  },
  extraKey: { backgroundColor: colors.primaryTint },
  display: {
    height: 56,
    fontFamily: textStyles.number.fontFamily,
    fontSize: textStyles.number.fontSize,
  },
});

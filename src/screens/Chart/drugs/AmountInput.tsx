import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { ChipGroup } from '../../../components/common/ChipGroup';
import { Keypad } from '../../../components/common/Keypad';
import { Row } from '../../../components/common/Layout';
import { buildOptions } from '../../../components/common/options';
import { Touchable } from '../../../components/common/Touchable';
import { stepAmount } from '../../../domain/chart/doseDraft';
import { colors } from '../../../styles/colors';
import { radii } from '../../../styles/metrics';

interface AmountInputProps {
  value: string;
  unit: string;
  equivalents: string;
  presets: number[];
  /** Without `presets`, the keypad is shown regardless. */
  isKeypadOpen: boolean;
  onToggleKeypad: () => void;
  onChange: (value: string) => void;
}

/** A stepper with preset chips. Tapping the number swaps the chips for the keypad. */
export function AmountInput({
  value,
  unit,
  equivalents,
  presets,
  isKeypadOpen,
  onToggleKeypad,
  onChange,
}: AmountInputProps) {
  const { t } = useTranslation();
  const isKeypadShown = isKeypadOpen || presets.length === 0;
  // The first key replaces an amount that it did not type. Appending would turn 10 into 105.
  const [typedValue, setTypedValue] = useState('');

  function typeValue(text: string) {
    setTypedValue(text);
    onChange(text);
  }

  return (
    <>
      <Row align="stretch">
        <Touchable
          aria-label={t('drugs.decrease')}
          onPress={() => onChange(stepAmount(value, presets, -1))}
          style={styles.step}
        >
          <Minus size={24} color={colors.primary} />
        </Touchable>
        <Touchable
          aria-label={t('drugs.typeAmount', { amount: value || 0, unit })}
          aria-expanded={isKeypadShown}
          disabled={presets.length === 0}
          onPress={onToggleKeypad}
          style={styles.amount}
        >
          <Row gap="xs" align="baseline" justify="center" wrap>
            <AppText variant="display" color={value ? 'text' : 'muted'} isDense>
              {value || '0'}
            </AppText>
            <AppText variant="label" color="primary" isDense>
              {unit}
            </AppText>
          </Row>
          <AppText
            variant="caption"
            color="muted"
            align="center"
            isDense
            style={styles.equivalents}
          >
            {(value && equivalents) || t(isKeypadShown ? 'drugs.typeBelow' : 'drugs.tapToType')}
          </AppText>
        </Touchable>
        <Touchable
          aria-label={t('drugs.increase')}
          onPress={() => onChange(stepAmount(value, presets, 1))}
          style={styles.step}
        >
          <Plus size={24} color={colors.primary} />
        </Touchable>
      </Row>
      {isKeypadShown ? (
        <Keypad value={value === typedValue ? value : ''} onChange={typeValue} />
      ) : (
        <ChipGroup
          label={t('drugs.presets')}
          isLabelHidden
          options={buildOptions(presets)}
          selected={Number(value)}
          onSelect={preset => onChange(String(preset))}
          isJustified
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  step: {
    width: 64,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.primaryTint,
  },
  amount: { flex: 1, justifyContent: 'center' },
  equivalents: { marginTop: -8 },
});

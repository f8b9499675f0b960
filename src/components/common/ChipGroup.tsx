import { StyleSheet } from 'react-native';

import { colors } from '../../styles/colors';
import { radii, sizes, spacing } from '../../styles/metrics';

import { AppText } from './AppText';
import { Field, type FieldProps } from './Field';
import { Row } from './Layout';
import type { Option, OptionValue } from './options';
import { Touchable } from './Touchable';

export interface ChipGroupProps<Value extends OptionValue> extends FieldProps {
  options: readonly Option<Value>[];
  /** An array makes the chips checkboxes. */
  selected: Value | null | readonly Value[];
  onSelect: (value: Value) => void;
  /** Spreads the chips over one full-width row. */
  isJustified?: boolean;
  isDisabled?: boolean;
}

export function ChipGroup<Value extends OptionValue>({
  options,
  selected,
  onSelect,
  isJustified,
  isDisabled,
  ...fieldProps
}: ChipGroupProps<Value>) {
  const isMultiple = Array.isArray(selected);
  return (
    <Field {...fieldProps}>
      <Row
        role={isMultiple ? 'group' : 'radiogroup'}
        aria-label={fieldProps.label}
        align="stretch"
        wrap={!isJustified}
      >
        {options.map(({ value, label }) => {
          const isSelected = isMultiple ? selected.includes(value) : selected === value;
          return (
            <Touchable
              key={String(value)}
              role={isMultiple ? 'checkbox' : 'radio'}
              aria-checked={isSelected}
              disabled={isDisabled}
              onPress={() => onSelect(value)}
              style={[
                styles.chip,
                isJustified && styles.justified,
                isDisabled && styles.disabled,
                isSelected && styles.selected,
              ]}
            >
              <AppText
                variant="label"
                color={isSelected ? 'inverse' : 'text'}
                align="center"
                isDense={isJustified}
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  justified: { flex: 1, paddingHorizontal: 2 },
  disabled: { opacity: 0.5 },
  selected: { opacity: 1, borderColor: colors.primary, backgroundColor: colors.primary },
});

import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, useContext, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors } from '../../styles/colors';
import { radii, sizes, spacing } from '../../styles/metrics';
import { fontScaleLimits, textStyles } from '../../styles/typography';

import { Field, type FieldProps } from './Field';
import { Row } from './Layout';
import { IsInSheetContext } from './Sheet';

export interface TextFieldProps extends FieldProps, TextInputProps {
  icon?: LucideIcon;
  trailing?: ReactNode;
  /** Draws the focus border on a field that the app's own keypad is filling. */
  isActive?: boolean;
  /** Draws the error border on a field whose error message is shown elsewhere. */
  isInvalid?: boolean;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  icon: Icon,
  trailing,
  isActive,
  isInvalid,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  // A sheet moves above the keyboard only for its own input component.
  const Input = useContext(IsInSheetContext) ? BottomSheetTextInput : TextInput;

  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <Row
        style={[
          inputStyles.box,
          (isActive ?? isFocused) && inputStyles.focused,
          (isInvalid || !!error) && inputStyles.invalid,
          inputProps.readOnly && inputStyles.readOnly,
        ]}
      >
        {Icon && <Icon size={20} color={colors.muted} />}
        <Input
          aria-label={label}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={fontScaleLimits.default}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          {...inputProps}
        />
        {trailing}
      </Row>
    </Field>
  );
}

export const inputStyles = StyleSheet.create({
  box: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 3px ${colors.primaryTint}` },
  invalid: { borderColor: colors.danger },
  readOnly: { borderColor: colors.border, backgroundColor: colors.background },
});

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.text,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
  },
  multiline: {
    minHeight: 96,
    paddingVertical: spacing.md,
    lineHeight: textStyles.body.lineHeight,
    verticalAlign: 'top',
  },
});

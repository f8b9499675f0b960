import { StyleSheet } from 'react-native';

import { TextField, type TextFieldProps } from '../../../components/common/TextField';
import { MAX_NAME_LENGTH } from '../../../domain/validation';
import { textStyles } from '../../../styles/typography';

import { Question, type QuestionProps, useFieldError } from './Question';

/** Autofill, word suggestions and Paste are off, because they would show what staff typed or copied. */
export function KioskTextField(fieldProps: TextFieldProps) {
  return (
    <TextField
      autoComplete="off"
      importantForAutofill="no"
      autoCorrect={false}
      spellCheck={false}
      contextMenuHidden
      maxLength={MAX_NAME_LENGTH}
      style={styles.input}
      {...fieldProps}
    />
  );
}

export function TextQuestion({ name, label, hint, ...inputProps }: QuestionProps & TextFieldProps) {
  const error = useFieldError(name);
  return (
    <Question name={name} label={label} hint={hint} isErrorHidden>
      <KioskTextField label={label} isLabelHidden error={error} {...inputProps} />
    </Question>
  );
}

const styles = StyleSheet.create({
  input: { fontSize: textStyles.heading.fontSize },
});

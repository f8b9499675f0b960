import { useField } from 'formik';

import { TextField, type TextFieldProps } from './TextField';

/** A `TextField` for the Formik value at `name`. Its error shows after the first blur or submit. */
export function FormTextField({ name, ...fieldProps }: TextFieldProps & { name: string }) {
  const [{ value }, { touched, error }, { setValue, setTouched }] = useField<string>(name);
  return (
    <TextField
      value={value}
      onChangeText={setValue}
      onBlur={() => setTouched(true)}
      error={touched ? error : undefined}
      {...fieldProps}
    />
  );
}

import { AppText } from '../../components/common/AppText';
import { FormTextField } from '../../components/common/FormTextField';
import type { TextFieldProps } from '../../components/common/TextField';

const MAX_NUMBER_LENGTH = 10;

export function NumberField({
  unit,
  ...fieldProps
}: TextFieldProps & { name: string; unit?: string }) {
  return (
    <FormTextField
      inputMode="decimal"
      maxLength={MAX_NUMBER_LENGTH}
      trailing={
        !!unit && (
          <AppText variant="label" color="primary">
            {unit}
          </AppText>
        )
      }
      {...fieldProps}
    />
  );
}

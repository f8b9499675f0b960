import Search from 'lucide-react-native/icons/search';

import { TextField, type TextFieldProps } from './TextField';

export function SearchField(fieldProps: TextFieldProps) {
  return (
    <TextField
      icon={Search}
      isLabelHidden
      placeholder={fieldProps.label}
      autoCapitalize="none"
      autoCorrect={false}
      clearButtonMode="while-editing"
      enterKeyHint="search"
      {...fieldProps}
    />
  );
}

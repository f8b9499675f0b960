import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors } from '../../styles/colors';
import { spacing } from '../../styles/metrics';

import { AppText } from './AppText';
import { Field, type FieldProps } from './Field';
import { Row } from './Layout';
import { inputStyles } from './TextField';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FieldProps {
  valueText: string | null | undefined;
  icon?: LucideIcon;
  renderSheet: (closeSheet: () => void) => ReactNode;
}

/** A form field whose value is chosen in a sheet. */
export function SelectField({
  valueText,
  icon: Icon,
  renderSheet,
  ...fieldProps
}: SelectFieldProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const text = valueText || t('common.choose');

  return (
    <Field {...fieldProps}>
      <Touchable aria-label={`${fieldProps.label}: ${text}`} onPress={() => setIsOpen(true)}>
        <Row style={[inputStyles.box, !!fieldProps.error && inputStyles.invalid]}>
          {Icon && <Icon size={20} color={colors.primary} />}
          <AppText color={valueText ? 'text' : 'muted'} style={styles.value}>
            {text}
          </AppText>
          <ChevronDown size={18} color={colors.muted} />
        </Row>
      </Touchable>
      {isOpen && renderSheet(() => setIsOpen(false))}
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: spacing.sm },
});

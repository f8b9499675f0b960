import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '../../styles/colors';

import { AppText } from './AppText';
import { layoutStyles, Row, Stack } from './Layout';

export interface FieldProps {
  label: string;
  /** The label is then only announced by screen readers. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
}

/** Puts a label above a control, and its error or hint below. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <Stack gap="xs">
      {!isLabelHidden && (
        <AppText variant="detail" weight="semibold" color="muted">
          {label}
        </AppText>
      )}
      {children}
      {!!error && <FieldError message={error} />}
      {!!hint && !error && (
        <AppText variant="detail" color="muted">
          {hint}
        </AppText>
      )}
    </Stack>
  );
}

export function FieldError({ message }: { message: string }) {
  return (
    <Row role="alert" gap="xs" align="flex-start">
      <CircleAlert size={16} color={colors.danger} style={styles.errorIcon} />
      <AppText variant="detail" color="danger" style={layoutStyles.fill}>
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  errorIcon: { marginTop: 2 },
});

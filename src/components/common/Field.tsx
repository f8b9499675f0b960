import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { createContext, type ReactNode, useContext, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../styles/colors';
import { spacing } from '../../styles/metrics';

import { AppText } from './AppText';
import { layoutStyles, Row } from './Layout';
import { LineMarker } from './LineMarker';

/** Collects the view of each field that shows an error, so that its form can scroll to it. */
export const InvalidFieldsContext = createContext<Set<View> | null>(null);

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
  const invalidFields = useContext(InvalidFieldsContext);
  const viewRef = useRef<View>(null);

  useLayoutEffect(() => {
    const view = viewRef.current;
    if (error && view) {
      invalidFields?.add(view);
      return () => {
        invalidFields?.delete(view);
      };
    }
  }, [error, invalidFields]);

  return (
    <View ref={viewRef} collapsable={false} style={styles.field}>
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
    </View>
  );
}

export function FieldError({ message }: { message: string }) {
  return (
    <Row role="alert" gap="xs" align="flex-start">
      <LineMarker>
        <CircleAlert size={16} color={colors.danger} />
      </LineMarker>
      <AppText variant="detail" color="danger" style={layoutStyles.fill}>
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});

import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { FieldError } from '../../../components/common/Field';
import { spacing } from '../../../styles/metrics';
import { useKiosk } from '../kioskContext';

export interface QuestionProps {
  /** The field's key in the step's errors. An optional field has none. */
  name?: string;
  label: string;
  hint?: string;
}

export function useFieldError(name: string | undefined): string | undefined {
  const { t } = useTranslation();
  const code = useKiosk().errors[name ?? ''];
  return code && t(`kiosk.invalid.${code}`);
}

interface QuestionLayoutProps extends QuestionProps {
  /** For a control that shows the error itself. */
  isErrorHidden?: boolean;
  children: ReactNode;
}

/** A large label above a control. The step's first invalid question scrolls into view. */
export function Question({ name, label, hint, isErrorHidden, children }: QuestionLayoutProps) {
  const { errors, submitCount, scrollToField } = useKiosk();
  const error = useFieldError(name);
  const viewRef = useRef<View>(null);

  const scrollToFirstError = useEffectEvent(() => {
    if (error && viewRef.current && Object.keys(errors)[0] === name) {
      scrollToField(viewRef.current);
    }
  });
  useEffect(() => scrollToFirstError(), [submitCount]);

  return (
    <View ref={viewRef} collapsable={false} style={styles.question}>
      <View>
        <AppText variant="heading" weight="semibold">
          {label}
        </AppText>
        {!!hint && <AppText color="muted">{hint}</AppText>}
      </View>
      {!!error && !isErrorHidden && <FieldError message={error} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  question: { gap: spacing.sm },
});

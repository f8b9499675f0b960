import { type FormikContextType, FormikProvider } from 'formik';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { hasErrorCode } from '../../network/apiError';

import { Button } from './Button';
import { FieldError, InvalidFieldsContext } from './Field';
import { SaveErrorBanner } from './SaveErrorBanner';
import { Screen, ScreenContent, ScreenFooter } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { useContentScrolling } from './useContentScrolling';

interface FormScreenProps<Values> {
  title: string;
  subtitle?: string;
  headerAction?: ReactNode;
  submitLabel?: string;
  /** From `useScreenForm`. */
  form: FormikContextType<Values> & { saveError: unknown };
  children: ReactNode;
}

/** A screen of form cards above a Save button. A failed save shows its reason and keeps what was typed. */
export function FormScreen<Values>({
  title,
  subtitle,
  headerAction,
  submitLabel,
  form,
  children,
}: FormScreenProps<Values>) {
  const { t } = useTranslation();
  const { scrollRef, contentRef, scrollToTopmostView } = useContentScrolling();
  const [invalidFields] = useState(() => new Set<View>());

  const scrollToError = useEffectEvent(() => {
    if (!form.isValid) {
      void scrollToTopmostView([...invalidFields]);
    } else if (hasErrorCode(form.saveError, 'versionConflict')) {
      // A form lists the other person's changes above its fields.
      scrollRef.current?.scrollTo({ y: 0 });
    }
  });
  useEffect(() => {
    if (form.submitCount > 0 && !form.isSubmitting) {
      scrollToError();
    }
  }, [form.isSubmitting, form.submitCount]);

  return (
    <FormikProvider value={form}>
      <Screen
        header={<ScreenHeader title={title} subtitle={subtitle} action={headerAction} />}
        footer={
          <ScreenFooter>
            {!!form.saveError && <SaveErrorBanner error={form.saveError} />}
            {form.submitCount > 0 && !form.isValid && (
              <FieldError message={t('common.checkFields')} />
            )}
            <Button
              label={submitLabel ?? t('common.save')}
              isLoading={form.isSubmitting}
              onPress={form.submitForm}
            />
          </ScreenFooter>
        }
      >
        <ScreenContent scrollRef={scrollRef} contentRef={contentRef}>
          <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
        </ScreenContent>
      </Screen>
    </FormikProvider>
  );
}

import { type FormikContextType, FormikProvider } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { FieldError } from './Field';
import { SaveErrorBanner } from './SaveErrorBanner';
import { Screen, ScreenContent, ScreenFooter } from './Screen';
import { ScreenHeader } from './ScreenHeader';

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
        <ScreenContent>{children}</ScreenContent>
      </Screen>
    </FormikProvider>
  );
}

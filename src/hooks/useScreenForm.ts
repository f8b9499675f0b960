import { type FormikValues, useFormik } from 'formik';
import type Joi from 'joi';
import { useState } from 'react';

import { findFormErrors } from '../domain/validation';

import { useDiscardGuard } from './useDiscardGuard';
import { useToast } from './useToast';

interface ScreenFormOptions<Values> {
  initialValues: Values;
  schema: Joi.ObjectSchema;
  /** Saves the values. Resolving to false, as after a declined question, keeps the screen open. */
  onSave: (values: Values) => Promise<unknown>;
  successMessage: string;
}

/** The form of a `FormScreen`. It validates, saves, goes back, and asks before discarding input. */
export function useScreenForm<Values extends FormikValues>({
  initialValues,
  schema,
  onSave,
  successMessage,
}: ScreenFormOptions<Values>) {
  const showToast = useToast();
  const [saveError, setSaveError] = useState<unknown>(null);

  const form = useFormik({
    initialValues,
    validate: values => findFormErrors(schema, values),
    async onSubmit(values): Promise<void> {
      setSaveError(null);
      try {
        if ((await onSave(values)) !== false) {
          showToast({ message: successMessage });
          leaveScreen();
        }
      } catch (error) {
        setSaveError(error);
      }
    },
  });
  const leaveScreen = useDiscardGuard(form.dirty);

  return { ...form, saveError, leaveScreen };
}

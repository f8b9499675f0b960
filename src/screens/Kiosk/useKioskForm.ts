import { useFormik } from 'formik';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { changeLanguage, changeValues } from '../../domain/intake/drafts';
import { findStepErrors, getReachableStep } from '../../domain/intake/stepErrors';
import {
  INTAKE_STEPS,
  type IntakeLanguage,
  type IntakeStep,
  type IntakeValues,
  type LocalIntake,
} from '../../domain/intake/types';
import { useRuntime } from '../../hooks/useRuntime';

export type KioskForm = ReturnType<typeof useKioskForm>;

/** Holds the draft, saves each change to the device, and moves between the steps. */
export function useKioskForm(initialDraft: LocalIntake) {
  const { intakeQueue, kiosk, autoLock, platform } = useRuntime();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const [isEditingFromReview, setIsEditingFromReview] = useState(false);
  const form = useFormik({
    initialValues: initialDraft,
    validate: draft => findStepErrors(draft, draft.step),
    validateOnChange: false,
    onSubmit: completeStep,
  });
  const intake = form.values;
  const stepIndex = INTAKE_STEPS.indexOf(intake.step);

  useEffect(() => {
    // Typing sends no touch to the app.
    autoLock.recordActivity();
    intakeQueue.saveIntake(intake).then(
      () => setHasSaveFailed(false),
      () => setHasSaveFailed(true),
    );
  }, [autoLock, intake, intakeQueue]);

  function showStep(step: IntakeStep): void {
    Keyboard.dismiss();
    form.resetForm({ values: { ...intake, step: getReachableStep(intake, step) } });
  }

  async function completeStep(draft: LocalIntake): Promise<void> {
    const nextStep = INTAKE_STEPS[stepIndex + 1];
    if (nextStep) {
      return showStep(isEditingFromReview ? 'review' : nextStep);
    }
    try {
      await intakeQueue.submitDraft(draft);
      platform.triggerHaptic('success');
      kiosk.close();
    } catch {
      setHasSaveFailed(true);
    }
  }

  return {
    intake,
    errors: form.submitCount > 0 ? findStepErrors(intake, intake.step) : {},
    submitCount: form.submitCount,
    isSubmitting: form.isSubmitting && intake.step === 'review',
    hasSaveFailed,
    submitStep: form.submitForm,
    showPreviousStep() {
      setIsEditingFromReview(false);
      showStep(INTAKE_STEPS[stepIndex - 1] ?? intake.step);
    },
    editStep(step: IntakeStep) {
      setIsEditingFromReview(true);
      showStep(step);
    },
    setValues(changes: Partial<IntakeValues>) {
      form.setFormikState(state => ({ ...state, values: changeValues(state.values, changes) }));
    },
    setLanguage(language: IntakeLanguage) {
      const draft = changeLanguage(intake, language);
      void form.setValues({ ...draft, step: getReachableStep(draft, draft.step) });
    },
  };
}

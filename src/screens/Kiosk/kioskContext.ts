import { createContext } from 'react';
import type { View } from 'react-native';

import type { StepErrors } from '../../domain/intake/stepErrors';
import type { IntakeStep, IntakeValues, LocalIntake, PhotoSlot } from '../../domain/intake/types';
import { useRequiredContext } from '../../hooks/useRequiredContext';

export interface KioskContextValue {
  intake: LocalIntake;
  values: IntakeValues;
  /** Empty until the first attempt to leave the step. */
  errors: StepErrors;
  /** Counts the attempts to leave the step. */
  submitCount: number;
  setValues(changes: Partial<IntakeValues>): void;
  editStep(step: IntakeStep): void;
  scrollToField(field: View): void;
  /** Opens the camera, or the file picker if the camera is unavailable. */
  requestPhoto(slot: PhotoSlot): void;
  failedPhotoSlot: PhotoSlot | null;
}

export const KioskContext = createContext<KioskContextValue | null>(null);

export function useKiosk(): KioskContextValue {
  return useRequiredContext(KioskContext, 'KioskContext');
}

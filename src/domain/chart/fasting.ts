import { HOUR_MS, type Instant, toMilliseconds } from '../time';

const FASTING_GUIDELINE_HOURS = {
  clearLiquids: 2,
  breastMilk: 4,
  lightMeal: 6,
  fattyMeal: 8,
} as const;

export type IntakeType = keyof typeof FASTING_GUIDELINE_HOURS;

/** `hours` is rounded down, so 5 h 59 min never reads as the 6 hours of a guideline. */
export function assessFasting(
  lastIntakeAt: Instant,
  intakeType: IntakeType,
  referenceTime: Instant,
) {
  const elapsedMs = toMilliseconds(referenceTime) - toMilliseconds(lastIntakeAt);
  const hours = Math.max(0, Math.floor((elapsedMs * 10) / HOUR_MS) / 10);
  const guidelineHours = FASTING_GUIDELINE_HOURS[intakeType];
  return { hours, guidelineHours, isMet: hours >= guidelineHours };
}

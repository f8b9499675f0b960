import type { VitalReading } from './types';

export interface GraphScale {
  minimum: number;
  maximum: number;
  ticks: number[];
}

const NARROW_SCALE: GraphScale = { minimum: 25, maximum: 135, ticks: [40, 80, 120] };
const MEDIUM_SCALE: GraphScale = { minimum: 20, maximum: 180, ticks: [40, 80, 120, 160] };
const WIDE_SCALE: GraphScale = { minimum: 0, maximum: 240, ticks: [50, 100, 150, 200] };

/** Returns the narrowest scale that holds every pulse and systolic pressure. */
export function selectGraphScale(readings: readonly VitalReading[]): GraphScale {
  const values = readings.map(({ kind, value }) =>
    kind === 'hr' || kind === 'sbp' ? (value ?? 0) : 0,
  );
  const highestValue = Math.max(0, ...values);
  return [NARROW_SCALE, MEDIUM_SCALE].find(scale => highestValue <= scale.maximum) ?? WIDE_SCALE;
}

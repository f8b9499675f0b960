import type { Chart, ChartFields } from '../../../domain/chart/types';

/** The names of the chart fields that can hold any `Value`. */
export type FieldName<Value> = {
  [Name in keyof ChartFields]-?: [Value] extends [Chart[Name]] ? Name : never;
}[keyof ChartFields];

export type VitalSetName = 'baseline' | 'recoveryVitals';

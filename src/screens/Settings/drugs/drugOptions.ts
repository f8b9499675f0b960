import type { Drug } from '../../../domain/chart/types';

export const CATEGORIES: Drug['category'][] = [
  'induction',
  'benzodiazepine',
  'opioid',
  'relaxant',
  'vasopressor',
  'anticholinergic',
  'antiemetic',
  'localAnesthetic',
  'inhaled',
  'fluid',
  'other',
];

export const DOSE_UNITS: Drug['doseUnits'] = ['mg', 'mcg', 'g', 'mL', 'units', 'puffs'];

export const RATE_UNITS: NonNullable<Drug['rateUnit']>[] = [
  'mcg/kg/min',
  'mcg/kg/hr',
  'mg/kg/hr',
  'mcg/min',
  'mg/hr',
  'mL/hr',
  '%',
  'L/min',
];

export const ROUTES: Drug['routes'] = [
  'iv',
  'im',
  'oral',
  'intranasal',
  'inhaled',
  'local',
  'rectal',
  'subcutaneous',
  'topical',
];

export const SCHEDULES: NonNullable<Drug['controlledSchedule']>[] = ['II', 'III', 'IV', 'V'];

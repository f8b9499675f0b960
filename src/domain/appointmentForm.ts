import Joi from 'joi';
import moment from 'moment-timezone';

import { t } from '../translations';

import { getCaseDate } from './cases';
import { getDeviceTimezone, ISO_DATE, type LocalDate } from './dates';
import { formatMoney, parseMoney } from './money';
import { type ClockTime, getClockTime } from './time';
import type { Office, ScheduledCase } from './types';
import { createOptionalTextSchema, createRuleSchema, setMessage } from './validation';

const MAX_MINUTES = 24 * 60;

export interface AppointmentValues {
  patientId: string;
  officeId: string;
  /** The office's zone, in which `date` and `time` are read. */
  timezone: string;
  date: LocalDate;
  time: ClockTime;
  expectedMinutes: string;
  providerIds: string[];
  anesAssistantIds: string[];
  procedure: string;
  dentist: string;
  payerId: string | null;
  deposit: string;
  depositCoversMin: string;
}

export function buildNewAppointmentValues(date: LocalDate, office?: Office): AppointmentValues {
  return {
    patientId: '',
    officeId: office?.id ?? '',
    timezone: office?.timezone ?? getDeviceTimezone(),
    date,
    time: { hour: 8, minute: 0 },
    expectedMinutes: '60',
    providerIds: [],
    anesAssistantIds: [],
    procedure: '',
    dentist: '',
    payerId: null,
    deposit: '',
    depositCoversMin: '',
  };
}

export function buildAppointmentValues(scheduledCase: ScheduledCase): AppointmentValues {
  const { office, depositCoversMin } = scheduledCase;
  const depositCents = scheduledCase.depositCents ?? 0;
  const hasDeposit = depositCents > 0 || depositCoversMin > 0;
  return {
    patientId: scheduledCase.patientId,
    officeId: office.id,
    timezone: office.timezone,
    date: getCaseDate(scheduledCase),
    time: getClockTime(scheduledCase.scheduledStart, office.timezone),
    expectedMinutes: String(scheduledCase.expectedMinutes),
    providerIds: scheduledCase.providerIds,
    anesAssistantIds: scheduledCase.anesAssistantIds,
    procedure: scheduledCase.procedure,
    dentist: scheduledCase.dentist,
    payerId: scheduledCase.payerId,
    deposit: hasDeposit ? formatMoney(depositCents) : '',
    depositCoversMin: hasDeposit ? String(depositCoversMin) : '',
  };
}

export function buildAppointmentFields(values: AppointmentValues) {
  return {
    patientId: values.patientId,
    officeId: values.officeId,
    scheduledStart: resolveStart(values).toISOString(),
    expectedMinutes: parseMinutes(values.expectedMinutes) ?? 0,
    providerIds: values.providerIds,
    anesAssistantIds: values.anesAssistantIds,
    procedure: values.procedure,
    dentist: values.dentist,
    payerId: values.payerId,
    depositCents: parseMoney(values.deposit) ?? 0,
    depositCoversMin: parseMinutes(values.depositCoversMin) ?? 0,
  };
}

/** Returns the abbreviation of the office's zone when its clocks differ from the device's. */
export function findRemoteZoneName(values: AppointmentValues): string | null {
  const start = resolveStart(values);
  const deviceOffset = start.clone().tz(getDeviceTimezone()).utcOffset();
  return start.utcOffset() === deviceOffset ? null : start.zoneAbbr();
}

export function createAppointmentSchema(): Joi.ObjectSchema {
  return Joi.object({
    patientId: setMessage(Joi.string(), t('appointments.patientRequired')),
    officeId: setMessage(Joi.string(), t('appointments.officeRequired')),
    time: createRuleSchema(
      (time: ClockTime, values: AppointmentValues) =>
        resolveStart(values).hour() !== time.hour && t('appointments.skippedTime'),
    ),
    expectedMinutes: createRuleSchema(findMinutesError),
    procedure: createOptionalTextSchema(),
    dentist: createOptionalTextSchema(),
    deposit: createRuleSchema(
      (text: string) =>
        text.trim() !== '' && parseMoney(text) === null && t('appointments.invalidAmount'),
    ),
    depositCoversMin: createRuleSchema((text: string, { deposit }: AppointmentValues) =>
      text.trim() === ''
        ? !!parseMoney(deposit) && t('appointments.coveredMinutesRequired')
        : findMinutesError(text),
    ),
  });
}

function resolveStart({ date, time, timezone }: AppointmentValues): moment.Moment {
  return moment.tz(`${date} ${time.hour}:${time.minute}`, `${ISO_DATE} H:m`, timezone);
}

function parseMinutes(text: string): number | null {
  const minuteCount = Number(
    /^(\d+|1,\d{3})\s*(m|mins?|minutes?)?$/i.exec(text.trim())?.[1]?.replace(',', ''),
  );
  return minuteCount <= MAX_MINUTES ? minuteCount : null;
}

function findMinutesError(text: string): string | false {
  return parseMinutes(text) === null && t('appointments.invalidMinutes');
}

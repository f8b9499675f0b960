import { t } from '../translations';

import { addDays, getDayStart, type LocalDate } from './dates';
import { toIsoString } from './time';
import type { Schemas } from './types';

export type AuditEvent = Schemas['AuditEventResponse'];

export interface NamedRecord {
  id: string;
  name: string;
}

export interface AuditFilter {
  patient?: NamedRecord;
  user?: NamedRecord;
  date?: LocalDate;
}

export type AuditQuery = ReturnType<typeof buildAuditQuery>;

export function buildAuditQuery({ patient, user, date }: AuditFilter, timezone: string) {
  return {
    patientId: patient?.id,
    userId: user?.id,
    since: date && toIsoString(getDayStart(date, timezone)),
    until: date && toIsoString(getDayStart(addDays(date, 1), timezone)),
  };
}

/** "Viewed chart". A newer server's resource, such as `referralLetter`, reads "referral letter". */
export function describeAuditEvent({
  action,
  resource,
}: Pick<AuditEvent, 'action' | 'resource'>): string {
  const defaultValue = resource.replace(/[A-Z]/g, letter => ` ${letter.toLowerCase()}`);
  const genericText = t(`security.audit.actions.${action}`, {
    resource: t(`security.audit.resources.${resource}`, { defaultValue }),
  });
  return t(`security.audit.events.${action}.${resource}`, { defaultValue: genericText });
}

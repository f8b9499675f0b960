import appointments from './appointments.json';
import calendar from './calendar.json';
import caseCard from './caseCard.json';
import cases from './cases.json';
import chart from './chart.json';
import chartList from './chartList.json';
import common from './common.json';
import drugList from './drugList.json';
import drugs from './drugs.json';
import events from './events.json';
import kits from './kits.json';
import patients from './patients.json';
import postop from './postop.json';
import preop from './preop.json';
import security from './security.json';
import send from './send.json';
import settings from './settings.json';
import signIn from './signIn.json';
import templates from './templates.json';
import vitals from './vitals.json';

/** A file's `errors` object holds the sentence for each API error code of its area. */
export const en = {
  appointments,
  calendar,
  caseCard,
  cases,
  chart,
  chartList,
  common,
  drugList,
  drugs,
  events,
  kits,
  patients,
  postop,
  preop,
  security,
  send,
  settings,
  signIn,
  templates,
  vitals,
};

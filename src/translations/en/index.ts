import appointments from './appointments.json';
import billing from './billing.json';
import calendar from './calendar.json';
import caseCard from './caseCard.json';
import cases from './cases.json';
import chart from './chart.json';
import chartList from './chartList.json';
import common from './common.json';
import considerations from './considerations.json';
import drugList from './drugList.json';
import drugs from './drugs.json';
import events from './events.json';
import files from './files.json';
import intake from './intake.json';
import kiosk from './kiosk.json';
import kits from './kits.json';
import patients from './patients.json';
import postop from './postop.json';
import preop from './preop.json';
import production from './production.json';
import rates from './rates.json';
import security from './security.json';
import send from './send.json';
import settings from './settings.json';
import signIn from './signIn.json';
import substances from './substances.json';
import templates from './templates.json';
import vitals from './vitals.json';

/** A file's `errors` object holds the sentence for each API error code of its area. */
export const en = {
  appointments,
  billing,
  calendar,
  caseCard,
  cases,
  chart,
  chartList,
  common,
  considerations,
  drugList,
  drugs,
  events,
  files,
  intake,
  kiosk,
  kits,
  patients,
  postop,
  preop,
  production,
  rates,
  security,
  send,
  settings,
  signIn,
  substances,
  templates,
  vitals,
};

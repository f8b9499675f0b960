import calendar from './calendar.json';
import cases from './cases.json';
import chart from './chart.json';
import common from './common.json';
import drugs from './drugs.json';
import events from './events.json';
import kits from './kits.json';
import send from './send.json';
import signIn from './signIn.json';
import vitals from './vitals.json';

/** A file's `errors` object holds the sentence for each API error code of its area. */
export const en = { calendar, cases, chart, common, drugs, events, kits, send, signIn, vitals };

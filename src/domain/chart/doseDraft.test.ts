import { buildChart, buildDrug, buildDrugEntry, buildTime } from '../../../test/fixtures';

import {
  buildEntry,
  createDraft,
  createDraftFromEntry,
  findEntryError,
  findReplacedInfusion,
} from './doseDraft';
import { formatEquivalents } from './doseText';

const propofol = buildDrug();
const infusion = buildDrugEntry({
  type: 'infusion',
  amount: 150,
  unit: 'mcg/kg/min',
  endMode: 'untilEnded',
});
const templateDose = buildDrugEntry({ offsetMin: 3, isConfirmed: false });

const parseTime = clockTime => Date.parse(buildTime(clockTime));

function saveDraft(draft, { drug = propofol, editedEntry = null } = {}) {
  return buildEntry(drug, draft, {
    id: 'new-dose',
    authorId: 'user-1',
    defaultStart: parseTime('10:32'),
    editedEntry,
  });
}

test('cartridges are stored as milligrams', () => {
  const drug = buildDrug({ name: 'Lidocaine 2%', concentrationMgPerMl: 20, cartridgeMl: 1.7 });

  expect(saveDraft({ ...createDraft(drug), amountText: '1.5' }, { drug })).toMatchObject({
    amount: 51,
    unit: 'mg',
    cartridgeCount: 1.5,
  });
});

test("editing a template dose's amount keeps its offset", () => {
  const draft = { ...createDraftFromEntry(propofol, templateDose), amountText: '25' };

  expect(saveDraft(draft, { editedEntry: templateDose }).offsetMin).toBe(3);
});

test("editing a template dose's time removes its offset", () => {
  const draft = { ...createDraftFromEntry(propofol, templateDose), start: parseTime('10:10') };

  expect(saveDraft(draft, { editedEntry: templateDose }).offsetMin).toBeNull();
});

test('a new rate replaces the running infusion', () => {
  const entry = saveDraft({ ...createDraft(propofol, 'infusion'), amountText: '125' });

  expect(findReplacedInfusion(buildChart({ drugEntries: [infusion] }), entry)?.id).toBe('dose-1');
});

test('a new rate does not replace an infusion that stopped at anesthesia end', () => {
  const entry = saveDraft({ ...createDraft(propofol, 'infusion'), amountText: '125' });

  expect(
    findReplacedInfusion(
      buildChart({ drugEntries: [infusion], anesEnd: buildTime('10:30') }),
      entry,
    ),
  ).toBeUndefined();
});

test('an infusion that ends before it starts is refused', () => {
  const entry = saveDraft({
    ...createDraft(propofol, 'infusion'),
    amountText: '125',
    end: parseTime('10:00'),
  });

  expect(findEntryError(entry)).toBe("The infusion can't end before it starts.");
});

test('a bolus shows its per-kg amount and volume', () => {
  expect(formatEquivalents(buildDrugEntry({ amount: 30, concentrationMgPerMl: 10 }), 20)).toBe(
    '1.5 mg/kg · 3 mL',
  );
});

test('an infusion shows its pump rate', () => {
  expect(formatEquivalents({ ...infusion, concentrationMgPerMl: 10 }, 21)).toBe('18.9 mL/hr');
});

import { buildConsiderations, buildMedication } from '../../test/fixtures/considerations';

import { type ConsiderationBullet, listAlerts, type SectionKey } from './considerations';

function buildSection(key: SectionKey, text: string, isCritical: boolean) {
  const bullet: ConsiderationBullet = {
    key: text,
    section: key,
    text,
    isCritical,
    origin: 'draft',
  };
  return { key, bullets: [bullet] };
}

test('alerts list the critical bullets other than allergies', () => {
  const sections = [
    buildSection('allergies', 'Latex', true),
    buildSection('airway', 'Asthma', false),
    buildSection('anesthesia', 'Malignant hyperthermia', true),
  ];

  expect(listAlerts(buildConsiderations({ sections }))).toEqual(['Malignant hyperthermia']);
});

test('alerts name a medication taken inside its hold period', () => {
  const meds = [
    buildMedication({ name: 'Jardiance', holdWarning: 'takenInHoldPeriod' }),
    buildMedication({ name: 'Lisinopril', holdWarning: 'lastDoseUnknown' }),
  ];

  expect(listAlerts(buildConsiderations({ meds }))).toEqual([
    'Jardiance was taken inside its hold period',
  ]);
});

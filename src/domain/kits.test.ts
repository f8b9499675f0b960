import { findKitConflict, findOfficeKit, findOwnConnection, getKitState } from './kits';

const buildTime = clockTime => `2025-01-10T${clockTime}:00Z`;
const NOW = Date.parse(buildTime('10:00'));
const OPEN_SESSION = { chartId: 'case-1', ownerUserId: 'user-1' };
const CONNECT_ENTRY = {
  chartId: 'case-2',
  request: { kind: 'connectKit', kitId: 'kit-1', startedAt: buildTime('09:00') },
};
const RELEASE_ENTRY = {
  chartId: 'case-2',
  request: { kind: 'releaseKit', kitId: 'kit-1', endedAt: buildTime('09:45') },
};
const rejectEntry = entry => ({ ...entry, rejectionCode: 'inUse' });

function buildKit(fields = {}) {
  const time = buildTime('10:00');
  return {
    id: 'kit-1',
    officeId: 'office-1',
    isRevoked: false,
    lastSeenAt: time,
    lastReadingAt: time,
    openSession: null,
    ...fields,
  };
}

test.each([
  [{}, 'live'],
  [{ lastReadingAt: buildTime('09:59') }, 'idle'],
  [{ lastSeenAt: null }, 'offline'],
  [{ isRevoked: true }, 'revoked'],
])('a kit with %j is %s', (fields, expected) => {
  expect(getKitState(buildKit(fields), NOW)).toBe(expected);
});

test.each([
  [{ lastReadingAt: null }, 'kit-1'],
  [{ openSession: OPEN_SESSION }, 'kit-1'],
  [{ officeId: 'office-2' }, 'kit-1'],
  [{}, undefined],
])("beside a kit with %j, the office's default is %s", (fields, expected) => {
  const kits = [buildKit({ id: 'kit-2', ...fields }), buildKit()];

  expect(findOfficeKit(kits, 'office-1', NOW)?.id).toBe(expected);
});

test('a queued connect replaces the cached session', () => {
  const kit = buildKit({ openSession: OPEN_SESSION });

  expect(findOwnConnection(kit, [CONNECT_ENTRY], 'user-1').chartId).toBe('case-2');
});

test("another user's session is not released by an offline connect", () => {
  expect(findOwnConnection(buildKit({ openSession: OPEN_SESSION }), [], 'user-2')).toBeNull();
});

test('a conflict ends at its queued release', () => {
  const conflict = findKitConflict([CONNECT_ENTRY, RELEASE_ENTRY].map(rejectEntry), null);

  expect(conflict.interval.end).toBe(Date.parse('2025-01-10T09:45:00Z'));
});

test('a conflict with no release ends at anesthesia end', () => {
  const conflict = findKitConflict([rejectEntry(CONNECT_ENTRY)], buildTime('09:30'));

  expect(conflict.interval.end).toBe(Date.parse('2025-01-10T09:30:00Z'));
});

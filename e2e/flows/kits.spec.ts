import moment from 'moment-timezone';

import { expect, test } from '../support/fixtures';
import { createCase, createSharedDay, listHeartRates } from '../support/kitCases';
import { connectKit, TestKit } from '../support/TestKit';
import { MORNING_TIMEZONE } from '../support/times';

test('a new chart offers to start anesthesia at the first reading of its patient', async ({
  app,
  practice,
}) => {
  const appointment = await createCase(practice, 'Maya Torres');
  const kit = await TestKit.create(practice);
  await kit.sendSignal(70, -30, -15);
  const firstReadingAt = await kit.sendSignal(96, -8);
  await app.signIn(practice.members.provider.user.email);
  await app.openChart('Maya Torres');

  await app.pressButtons(
    `Start anesthesia at ${moment.tz(firstReadingAt, MORNING_TIMEZONE).format('h:mm A')}`,
  );

  await expect(app.getButton(/^HR at .*: 96/)).toBeVisible();
  expect((await practice.getChart(appointment.id)).anesStart).toBe(
    firstReadingAt.replace('.000', ''),
  );
  expect(await listHeartRates(practice, appointment)).toEqual([96]);
});

test.describe('two providers share a kit', () => {
  let day: Awaited<ReturnType<typeof createSharedDay>>;

  test.beforeEach(async ({ app, secondApp, practice }) => {
    day = await createSharedDay(practice);
    await day.kit.sendSignal(70, -20, -10);
    await app.signIn(practice.members.provider.user.email);
    await app.openChart('Maya Torres');
    await secondApp.signIn(practice.members.secondProvider.user.email);
    await day.kit.sendSignal(110, -3);
    await secondApp.openChart('Ava Lindqvist');
    await secondApp.pressButtons(/Kit 2 · In use by another case/);
  });

  test('Take over moves the new readings and tells the other device', async ({
    app,
    secondApp,
    practice,
  }) => {
    await expect(secondApp.page.getByRole('dialog')).toContainText(/Maya Torres.*Ava Lindqvist/);

    await secondApp.pressButtons('Take over');

    await expect(app.getText(/took over Kit 2$/)).toBeVisible();
    expect(await listHeartRates(practice, day.currentCase)).toEqual([70]);
    expect(await listHeartRates(practice, day.nextCase)).toEqual([110]);
  });

  test('End that case frees the kit and asks its provider to confirm the end', async ({
    app,
    secondApp,
    practice,
  }) => {
    await secondApp.pressButtons('End that case', 'Connect');

    await expect(app.getText('Confirm the end time')).toBeVisible();
    const { anesEnd, proposedAnesEnd } = await practice.getChart(day.currentCase.id);
    expect(anesEnd).toBeNull();
    await app.pressButtons('Review', /^Set \d/);
    await expect
      .poll(async () => (await practice.getChart(day.currentCase.id)).anesEnd)
      .toBe(proposedAnesEnd);
    await expect.poll(() => listHeartRates(practice, day.nextCase)).toEqual([110]);
  });
});

test('three cases charted offline get their own readings when the kit reconnects first', async ({
  app,
  practice,
}) => {
  const names = ['Maya Torres', 'Ava Lindqvist', 'Noah Kim'];
  const kit = await TestKit.create(practice);
  const appointments = await Promise.all(names.map(name => createCase(practice, name)));
  const kitsResponse = app.page.waitForResponse(/\/kits$/);
  await app.signIn(practice.members.provider.user.email);
  await kitsResponse;
  await app.getText('Noah Kim').waitFor();
  await app.setOffline(true);

  const readingTimes = [];
  for (const name of names) {
    await app.openChart(name);
    await connectKit(app);
    const readingSecond = moment().startOf('second');
    readingTimes.push(readingSecond.toISOString());
    await app.pressButtons('Back');
    // Sessions start on whole seconds, so the next one must start in a later second.
    await expect.poll(() => moment().isAfter(readingSecond, 'second')).toBe(true);
  }
  await kit.sendReadings(
    ...readingTimes.map((measuredAt, index) => ({
      kind: 'hr' as const,
      value: 70 + 20 * index,
      measuredAt,
    })),
  );
  await app.setOffline(false);

  await expect(async () => {
    const heartRates = await Promise.all(appointments.map(item => listHeartRates(practice, item)));
    expect(heartRates).toEqual([[70], [90], [110]]);
  }).toPass();
});

test("moving a session's end on the trend removes the next patient's readings", async ({
  app,
  practice,
}) => {
  const { kit, currentCase } = await createSharedDay(practice);
  await kit.sendSignal(70, -20, -5);
  await kit.sendSignal(110, -4);
  await app.signIn(practice.members.provider.user.email);
  await app.openChart('Maya Torres');
  await app.pressButtons(/^Kit 2/, /Adjust$/);

  await app.selectOption(/^End/);
  const trend = app.page.getByRole('img', { name: 'Kit trend' });
  const width = (await trend.boundingBox())?.width ?? 0;
  await trend.click({ position: { x: 0.75 * width, y: 20 } });
  await app.pressButtons('Save');

  await expect.poll(() => listHeartRates(practice, currentCase)).toEqual([70]);
});

test("a kit added in Settings moves to today's office from the chart", async ({
  app,
  practice,
}) => {
  const { id: chartId, officeId } = await createCase(practice, 'Maya Torres');
  await practice.callApi('POST', '/offices', { name: 'Lakeside', timezone: MORNING_TIMEZONE });
  await app.signIn(practice.members.provider.user.email);
  await app.openTab('Settings');
  await app.pressButtons(/^Vitals kits/, 'Add kit');
  await app.getField('Name').fill('Travel kit');
  await app.pressButtons('Office: Choose');
  await app.selectOption('Lakeside');
  await app.pressButtons('Save');
  await expect(app.page.getByTestId('kit-token')).toHaveText(/^\S{32,}$/);
  await app.pressButtons('Done', 'Back');

  await app.openTab('Calendar');
  await app.openChart('Maya Torres');
  await app.pressButtons(/No kit connected/, 'Move Travel kit here', 'Connect');

  await expect
    .poll(() => practice.callApi('GET', '/kits'))
    .toMatchObject([{ name: 'Travel kit', officeId, openSession: { chartId } }]);
});

test("an offline connect that collides with another provider's session is offered for Take over", async ({
  app,
  practice,
}) => {
  const { nextCase } = await createSharedDay(practice);
  await app.signIn(practice.members.secondProvider.user.email);
  await app.openChart('Ava Lindqvist');
  await app.pressButtons(/No kit connected/, 'Chart by hand for now');
  await app.setOffline(true);
  await connectKit(app);

  await app.setOffline(false);
  await app.pressButtons('Review', 'Take over');

  await expect
    .poll(() => practice.callApi('GET', '/kits'))
    .toMatchObject([{ openSession: { chartId: nextCase.id } }]);
});

import type { Page, Request } from '@playwright/test';

import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';

const ALL_SETTINGS_ROWS = [
  'Practice details',
  'Offices',
  'Staff and roles',
  'Consent forms',
  'Rates and payers',
  'Card payments',
  'Templates',
  'Drug list',
  'Vitals kits',
  'Your devices',
  'Audit log',
];

const ALL_DRAWER_ACTIONS = [
  'Start intake',
  'Open billing',
  'Edit',
  'Edit appointment',
  'Start chart',
];

const EXPECTED_ACCESS = [
  {
    role: 'provider',
    tabs: ['Calendar', 'Charts', 'Patients', 'Production', 'Settings'],
    drawerActions: ['Start intake', 'Open billing', 'Edit', 'Start chart'],
    tabActions: ['Add appointment', 'Send All Charts', 'Add patient'],
    settingsRows: ALL_SETTINGS_ROWS,
  },
  {
    role: 'anesAssistant',
    tabs: ['Calendar', 'Charts', 'Settings'],
    drawerActions: ['Start intake', 'Start chart'],
    tabActions: [],
    settingsRows: ['Your devices'],
  },
  {
    role: 'officeStaff',
    tabs: ['Calendar', 'Patients', 'Production', 'Settings'],
    drawerActions: ['Start intake', 'Open billing', 'Edit appointment'],
    tabActions: ['Add appointment', 'Add patient'],
    settingsRows: ALL_SETTINGS_ROWS.filter(row => !['Staff and roles', 'Audit log'].includes(row)),
  },
  {
    role: 'admin',
    tabs: ['Calendar', 'Patients', 'Production', 'Settings'],
    drawerActions: ['Start intake', 'Open billing', 'Edit appointment'],
    tabActions: ['Add appointment', 'Add patient'],
    settingsRows: ALL_SETTINGS_ROWS,
  },
] as const;

const [FULL_ACCESS] = EXPECTED_ACCESS;

/** Records the page's requests, so that a test can wait for them and list those that failed. */
class RequestLog {
  readonly errorResponses: string[] = [];
  private readonly pendingRequests = new Set<Request>();

  constructor(private readonly page: Page) {
    page.on('request', request => this.pendingRequests.add(request));
    page.on('requestfinished', request => this.pendingRequests.delete(request));
    page.on('requestfailed', request => this.pendingRequests.delete(request));
    page.on('response', response => {
      if (response.status() >= 400) {
        this.errorResponses.push(`${response.status()} ${response.url()}`);
      }
    });
  }

  async waitUntilLoaded(): Promise<void> {
    await expect.poll(() => this.pendingRequests.size).toBe(0);
    await expect(this.page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  }
}

/** Returns those of `names` that the current screen shows as buttons. */
async function filterVisibleButtons(app: AppDriver, names: readonly string[]): Promise<string[]> {
  const visibilities = await Promise.all(names.map(name => app.getButton(name).isVisible()));
  return names.filter((_, index) => visibilities[index]);
}

for (const { role, tabs, drawerActions, tabActions, settingsRows } of EXPECTED_ACCESS) {
  test(`role=${role} is offered only what the server lets it open`, async ({ app, practice }) => {
    const requestLog = new RequestLog(app.page);
    await practice.createAppointment();
    await app.signIn(practice.members[role].user.email);
    await expect(app.page.getByRole('tab')).toHaveText([...tabs]);

    await app.openDrawer('Maya Torres');
    await expect(app.page.getByRole('dialog')).toBeVisible();
    await requestLog.waitUntilLoaded();
    expect(await filterVisibleButtons(app, ALL_DRAWER_ACTIONS)).toEqual(drawerActions);
    await app.closeSheet();

    const visibleTabActions = [];
    for (const tab of tabs) {
      await app.openTab(tab);
      await expect(app.page.getByRole('tab', { name: tab, selected: true })).toBeVisible();
      await requestLog.waitUntilLoaded();
      visibleTabActions.push(...(await filterVisibleButtons(app, FULL_ACCESS.tabActions)));
    }
    expect(visibleTabActions).toEqual(tabActions);

    expect(await filterVisibleButtons(app, ALL_SETTINGS_ROWS)).toEqual(settingsRows);
    const accountRow = new RegExp(practice.members[role].user.displayName);
    for (const row of [accountRow, ...settingsRows]) {
      await app.pressButtons(row);
      await expect(app.getButton('Back')).toBeVisible();
      await requestLog.waitUntilLoaded();
      await app.pressButtons('Back');
    }
    expect(requestLog.errorResponses).toEqual([]);
  });
}

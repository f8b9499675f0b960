import { expect, type Locator, type Page, test } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { listSeriousViolations } from './accessibility';
import { PREVIEW_URL, VIEWPORTS } from './environment';
import { saveLargeTextScreenshot } from './largeText';
import { requestJson } from './Practice';

const SETTLE_DELAY_MS = 500;

/** One device running the app. It finds controls by their role and name, as a screen reader does. */
export class AppDriver {
  constructor(readonly page: Page) {}

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true }).last();
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
  }

  getField(label: string): Locator {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  /** Presses each button in turn. */
  async pressButtons(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) {
      await this.getButton(name).click();
    }
  }

  /** Presses a chip, segment, radio row or checkbox, optionally within the group of that label. */
  async selectOption(name: string | RegExp, groupLabel?: string): Promise<void> {
    const scope = groupLabel ? this.page.getByLabel(groupLabel, { exact: true }) : this.page;
    const options = { name, exact: true };
    await scope.getByRole('radio', options).or(scope.getByRole('checkbox', options)).last().click();
  }

  /** Opens a tab of the bottom bar, or a stage of the chart. */
  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  async closeSheet(): Promise<void> {
    await this.getButton('Close').click({ position: { x: 10, y: 10 } });
  }

  async requestCode(email: string): Promise<void> {
    await this.page.goto('/');
    await this.getField('Work email').fill(email);
    await this.pressButtons('Email me a code');
  }

  async submitEmailCode(email: string): Promise<void> {
    await this.requestCode(email);
    await this.getField('Sign-in code').waitFor();
    const { code } = await requestJson<{ code: string }>(
      'GET',
      `/dev/sign-in-code?email=${encodeURIComponent(email)}`,
    );
    await this.getField('Sign-in code').fill(code);
  }

  async signIn(email: string): Promise<void> {
    await this.submitEmailCode(email);
    await this.pressButtons('Use Face ID');
    await expect(this.page.getByRole('tab', { name: 'Calendar' })).toBeVisible();
  }

  async openDrawer(patientName: string): Promise<void> {
    await this.page.getByRole('button').filter({ hasText: patientName }).first().click();
  }

  async openChart(patientName: string): Promise<void> {
    await this.openDrawer(patientName);
    await this.pressButtons(/^(Start|Open) chart$/);
    await expect(this.page.getByRole('tab', { name: 'General' })).toBeVisible();
  }

  /** Cuts or restores the network. The app's own code still loads, as it does on a phone. */
  async setOffline(isOffline: boolean): Promise<void> {
    await this.page.route(`${PREVIEW_URL}/**`, async route => {
      const response = await fetch(route.request().url());
      await route.fulfill({
        contentType: response.headers.get('content-type') ?? '',
        body: await response.text(),
      });
    });
    await this.page.context().setOffline(isOffline);
  }

  async restartApp(): Promise<void> {
    await this.page.reload();
  }

  /** Presses a button that opens the share sheet, and returns the shared file. */
  async receiveSharedFile(buttonName: string | RegExp): Promise<{ name: string; content: Buffer }> {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.pressButtons(buttonName),
    ]);
    return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
  }

  /** At the standard phone size, also saves a large-text variant and checks accessibility. */
  async saveScreenshot(name: string): Promise<void> {
    const directory = `screenshots/${test.info().project.name}`;
    await this.page.waitForTimeout(SETTLE_DELAY_MS);
    await this.page.screenshot({ path: `${directory}/${name}.png` });
    if (this.page.viewportSize()?.width === VIEWPORTS.phone.width) {
      await saveLargeTextScreenshot(this.page, `${directory}-large-text/${name}.png`);
      expect.soft(await listSeriousViolations(this.page), `axe violations in ${name}`).toEqual([]);
    }
  }
}

import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** react-native-web's Switch has an <input> that ignores `focusable={false}`, unlike a phone's. */
function isSwitchInputViolation(ruleId: string, html: string): boolean {
  return ruleId === 'nested-interactive' && html.includes('role="switch"');
}

/** Returns one line for each element with a serious or critical axe violation. */
export async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // The page has no frames, and legacy mode avoids opening a second page for each analysis.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // A browser scrolls only a focused region by keyboard. A phone's ScrollView needs no focus.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes
        .filter(({ html }) => !isSwitchInputViolation(id, html))
        .map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`.replace(/\s+/g, ' ')),
    );
}

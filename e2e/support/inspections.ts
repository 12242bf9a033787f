import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const COLOR_SCHEMES = ['dark', 'light'];

/** The last entries of both lists are the defaults, so an inspection leaves the page as it was. */
const PHONES = [
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
];

/** Covers the CSS transition through which react-native-safe-area-context detects new insets. */
const LAYOUT_SETTLE_MS = 250;

async function captureScreenshots(page, stateName, subject) {
  const session = await page.context().newCDPSession(page);
  for (const { viewport, insets } of PHONES) {
    await page.setViewportSize(viewport);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(LAYOUT_SETTLE_MS);
      await subject.scrollIntoViewIfNeeded();
      await page.screenshot({
        style: '.__expo_fast_refresh { display: none }',
        path: `screenshots/${viewport.width}x${viewport.height}-${colorScheme}/${stateName}.png`,
      });
    }
  }
}

async function assertAccessible(page, stateName) {
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(LAYOUT_SETTLE_MS);
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const severeViolations = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
    expect.soft(severeViolations, `${stateName} (${colorScheme})`).toEqual([]);
  }
}

export const INSPECTIONS = { screenshots: captureScreenshots, accessibility: assertAccessible };

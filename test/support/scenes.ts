import { join } from 'node:path';

import type { Page } from '@playwright/test';
import axe from 'axe-core';

import { expect, test as flowTest } from './flow';
import { scaleText, settle, switchLanguage } from './inPage';

export { card, control, expect, field, goTo, openDrawer } from './flow';

const picturesFolder = join(__dirname, '../../build/screenshots');
/** A phone detaches the other tabs; in a browser they only lie behind the current one. */
const SCREENS_BEHIND = '[style*="z-index: -1"]';

async function seriousFindings(page: Page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const violations = await page.evaluate(
    async (exclude) =>
      (await window.axe.run({ exclude }, { iframes: false, resultTypes: ['violations'] })).violations,
    SCREENS_BEHIND,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary}\n${html}`));
}

const test = flowTest.extend<{
  textScale: number;
  capturesDark: boolean;
  /** The walk stays in English, for its selectors; only the pictures are taken in this language. */
  captureLanguage: string | null;
  capture: (name: string) => Promise<void>;
}>({
  textScale: [1, { option: true }],
  capturesDark: [false, { option: true }],
  captureLanguage: [null, { option: true }],

  async capture({ page, locale, textScale, capturesDark, captureLanguage }, provide, { project, titlePath }) {
    if (textScale !== 1) await page.addInitScript(scaleText, textScale);
    const area = titlePath.at(-1);
    const colorSchemes = capturesDark ? (['dark', 'light'] as const) : (['light'] as const);

    await provide(async (name) => {
      // A phone has no pointer to leave hovering.
      await page.mouse.move(-1, -1);
      if (captureLanguage) await page.evaluate(switchLanguage, captureLanguage);
      for (const colorScheme of colorSchemes) {
        const picture = `${area}-${name}-${colorScheme}`;
        await page.emulateMedia({ colorScheme });
        await page.evaluate(settle);
        await page.screenshot({
          path: join(picturesFolder, project.name, `${picture}.png`),
          animations: 'disabled',
        });
        expect.soft(await seriousFindings(page), `access to ${picture}`).toEqual([]);
      }
      if (captureLanguage) await page.evaluate(switchLanguage, locale!);
    });
  },
});

/** One walk through an area. Each `capture` saves a picture in each colour scheme, and checks it with axe. */
export const scenes = test;

import { join } from 'node:path';

import type { Page } from '@playwright/test';
import axe from 'axe-core';

import { expect, test as flowTest } from './flow';
import { scaleText, settle, switchLanguage } from './inPage';

export { card, control, expect, goTo } from './flow';

const picturesFolder = join(__dirname, '../../build/screenshots');

async function seriousFindings(page: Page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const violations = await page.evaluate(
    async () => (await window.axe.run({ iframes: false, resultTypes: ['violations'] })).violations,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary}\n${html}`));
}

const test = flowTest.extend<{
  textScale: number;
  /** The walk stays in English, for its selectors; only the pictures are taken in this language. */
  captureLanguage: string | null;
  capture: (name: string) => Promise<void>;
}>({
  textScale: [1, { option: true }],
  captureLanguage: [null, { option: true }],

  async capture({ page, locale, textScale, captureLanguage }, provide, { project, titlePath }) {
    if (textScale !== 1) await page.addInitScript(scaleText, textScale);
    const area = titlePath.at(-1);

    await provide(async (name) => {
      // A phone has no pointer to leave hovering.
      await page.mouse.move(-1, -1);
      if (captureLanguage) await page.evaluate(switchLanguage, captureLanguage);
      for (const colorScheme of ['dark', 'light'] as const) {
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

/** One walk through an area. Each `capture` saves a light and a dark picture, and checks both with axe. */
export const scenes = test;

import type { Page } from '@playwright/test';
import type { DateTime } from 'luxon';

import { goTo } from './flow';

/** A chart is named by its figures once its line is drawn. */
export const DRAWN_CHART = '[role=img][aria-label*="peak"]';

export const drawnCharts = (page: Page) => page.locator(DRAWN_CHART);

export const segment = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });

export async function pickDate(page: Page, field: string, day: DateTime) {
  await page.getByRole('button', { name: field }).click();
  await goTo(page, 'Type in date');
  await page.getByRole('textbox').fill(day.toFormat('MM/dd/yyyy'));
  await goTo(page, 'Save');
}

/** `across` runs from 0 at the start of the range to 1 at its end. */
export async function touchChart(page: Page, chart: string, across: number) {
  const plot = page.getByRole('slider', { name: `${chart} reading` });
  const { width, height } = (await plot.boundingBox())!;
  await plot.tap({ position: { x: width * across, y: height / 2 } });
}

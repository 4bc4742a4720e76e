import type { Page } from '@playwright/test';

/** A chart is named by its figures once its line is drawn. */
export const DRAWN_CHART = '[role=img][aria-label*="peak"]';

export const drawnCharts = (page: Page) => page.locator(DRAWN_CHART);

/** `across` runs from 0 at the start of the range to 1 at its end. */
export async function touchChart(page: Page, chart: string, across: number) {
  const plot = page.getByRole('slider', { name: `${chart} reading` });
  const { width, height } = (await plot.boundingBox())!;
  await plot.tap({ position: { x: width * across, y: height / 2 } });
}

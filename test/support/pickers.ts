import type { Page } from '@playwright/test';
import type { DateTime } from 'luxon';

import { goTo } from './flow';

export const segment = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });

export async function pickDate(page: Page, field: string, day: DateTime) {
  await page.getByRole('button', { name: field }).click();
  await goTo(page, 'Type in date');
  await page.getByRole('textbox').fill(day.toFormat('MM/dd/yyyy'));
  await goTo(page, 'Save');
}

import type { Page } from '@playwright/test';

export const restoreButtons = (page: Page) => page.getByRole('button', { name: /^Restore the / });

export const dialogButton = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true });

export async function confirmByName(page: Page, name: string, action: string) {
  await page.getByLabel(`Type ${name} to confirm`).fill(name);
  await dialogButton(page, action).click();
}

import type { Page } from '@playwright/test';

import { confirm, goTo } from './flow';

export const restoreButtons = (page: Page) => page.getByRole('button', { name: /^Restore the / });

export async function confirmByName(page: Page, name: string, action: string) {
  await page.getByLabel(`Type ${name} to confirm`).fill(name);
  await confirm(page, action);
}

/** The list recycles its rows, so the first in the page need not be the first on screen. */
export async function topmostRestore(page: Page) {
  const tops = await restoreButtons(page).evaluateAll((all) =>
    all.map((one) => one.getBoundingClientRect().top),
  );
  return restoreButtons(page).nth(tops.indexOf(Math.min(...tops)));
}

export const OLD_HOST_DUMP = `-- MySQL dump 10.13
-- Server version 8.0.33
USE \`old_shop\`;
CREATE TABLE \`customers\` (id int) COLLATE=utf8mb4_0900_ai_ci;
CREATE TABLE \`orders\` (id int);
CREATE TABLE \`coupons\` (id int);
CREATE DEFINER=\`old_user\`@\`%\` VIEW \`big_orders\` AS SELECT 1;
-- Dump completed
`;

export async function pickImport(page: Page, name: string, buffer: Buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), goTo(page, 'A file on this phone')]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

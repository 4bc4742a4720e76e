import type { Page } from '@playwright/test';

import { confirmByName, restoreButtons } from './databaseFlow';
import { control, goTo, openDrawer } from './flow';

export async function openActivity(page: Page) {
  if (await control(page, 'Overview').isVisible()) await goTo(page, 'Overview');
  await openDrawer(page);
  await goTo(page, 'Activity');
}

export async function startRestore(page: Page) {
  await goTo(page, 'More', 'Databases', 'shop_db');
  await restoreButtons(page).first().click();
  await confirmByName(page, 'shop_db', 'Restore');
}

import type { Page } from '@playwright/test';

import { expect, goTo } from './flow';

export const SHOP = '/www/wwwroot/shop.example.test';

/** Files keeps another one ready, out of sight. */
export const SHOWN_EDITOR = 'iframe[title="Editor"]:not(#root [aria-hidden=true] *)';

export const editorFrame = (page: Page) => page.frameLocator(SHOWN_EDITOR);
export const editorText = (page: Page) => editorFrame(page).locator('.cm-content');

/** From a server's Overview, opens a file in the shop's root. */
export async function openInEditor(page: Page, name: string) {
  await goTo(page, 'Files', 'shop.example.test', name);
  await expect(editorText(page)).toBeVisible();
}

export async function typeAtEnd(page: Page, text: string) {
  await editorText(page).press('Control+End');
  await page.keyboard.type(text);
  await expect(page.getByText(/· Unsaved$/)).toBeVisible();
}

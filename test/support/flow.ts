import { expect, type Page } from '@playwright/test';

import { demoKeyMark } from '../../dev/browser/stores';
import type { EditionName } from '../../dev/panel/editions';
import type { StandIn, StandInOptions } from '../../dev/panel/standIn';
import { createPanelPool, saveStandIns, type TestServer } from './fleet';
import { memoryKeyStore, memoryTextStore } from './memoryServices';
import { test as base } from './sharedContext';

export { expect };

interface Fixtures {
  startPanel: (edition?: EditionName, options?: Partial<StandInOptions>) => Promise<StandIn>;
  /** Opens a new install with these servers saved. `page.reload()` then restarts the app. */
  openApp: (servers?: TestServer[]) => Promise<void>;
  /** Ends on the Overview of one server, "Shop": a new stand-in of an edition, or one that is ready. */
  openServer: (panel?: EditionName | StandIn, options?: Partial<StandInOptions>) => Promise<StandIn>;
  /** Any left here when the test ends fail it. */
  pageErrors: string[];
}

export const test = base.extend<Fixtures>({
  pageErrors: [
    async ({ page }, provide) => {
      const errors: string[] = [];
      page.on('pageerror', (error) => errors.push(error.stack || error.message));
      await provide(errors);
      expect(errors, 'uncaught errors in the page').toEqual([]);
    },
    { auto: true },
  ],

  async startPanel({}, provide) {
    const panels = createPanelPool();
    await provide(panels.start);
    await panels.closeAll();
  },

  async openApp({ page }, provide) {
    await provide(async (servers = []) => {
      const [textStore, keyStore] = [memoryTextStore(), memoryKeyStore()];
      await saveStandIns({ textStore, keyStore }, servers);
      const marks = [...keyStore.items.keys()].map((ref) => [demoKeyMark(ref), 'true']);
      const seeding = await page.addInitScript(
        (items) => {
          sessionStorage.clear();
          for (const [key, value] of items) sessionStorage.setItem(key, value);
        },
        [...textStore.items, ...marks],
      );
      await page.goto('/?fresh');
      await seeding.dispose();
    });
  },

  async openServer({ page, startPanel, openApp }, provide) {
    await provide(async (panel, options) => {
      const standIn = typeof panel === 'object' ? panel : await startPanel(panel, options);
      await openApp([standIn]);
      await card(page, 'Shop').click();
      await expect(control(page, 'Overview')).toBeVisible();
      return standIn;
    });
  },
});

/** For a flow whose screens are alike on these editions: the first, or with `REPEATS` all. */
export const repeatedOn = (editions: readonly EditionName[]) =>
  process.env.REPEATS ? editions : editions.slice(0, 1);

/** The tab, button or menu item with exactly this name, or the row with this title. */
export function control(page: Page, name: string) {
  const byRole = (role) => page.getByRole(role, { name, exact: true });
  const row = page
    .getByRole('button', { name: new RegExp(`^${name.replace(/[$()*+./?[\\\]^{|}]/g, '\\$&')} `) })
    .filter({ has: page.getByText(name, { exact: true }) });
  return byRole('tab').or(byRole('button')).or(byRole('menuitem')).or(row);
}

/** For a button whose name the screen behind its dialog has too. */
export const dialogButton = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true });

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

export const card = (page: Page, serverName: string) => page.getByTestId(`card ${serverName}`);

/** A screen opens one timer after its tap, so that its reads leave first. A menu's items move while it grows. */
async function awaitOpening() {
  await new Promise((resolve) => setTimeout(resolve));
  const menu = document.querySelector<HTMLElement>('[role=menu]');
  while (menu && menu.getBoundingClientRect().height < menu.offsetHeight - 1)
    await new Promise(requestAnimationFrame);
}

/** Taps each in turn: `goTo(page, 'More', 'Databases')`. */
export async function goTo(page: Page, ...names: string[]) {
  await page.evaluate(awaitOpening);
  for (const name of names) {
    await control(page, name).click();
    await page.evaluate(awaitOpening);
  }
}

export const confirm = (page: Page, name: string) => dialogButton(page, name).click();

/** On a tablet it is always open. */
export async function openDrawer(page: Page) {
  if (await control(page, 'Open menu').isVisible()) await goTo(page, 'Open menu');
}

import { test as base, type BrowserContext, type Page } from '@playwright/test';

interface Shared {
  options: string;
  context: BrowserContext;
  /** Keeps alive the process that has compiled the app. */
  idleTab: Page;
}

/** A fake clock and going offline last as long as their context. */
const isUntouched = () => navigator.onLine && setTimeout.toString().includes('[native code]');

async function clearStorage() {
  localStorage.clear();
  for (const name of await caches.keys()) await caches.delete(name);
}

/**
 * With `sharesContext` a test gets a new tab, which to the app is a new install, in its worker's last context.
 * A new context would compile the app again, at a third of a flow's cost.
 */
export const test = base.extend<{ sharesContext: boolean }, { last: { shared?: Shared } }>({
  sharesContext: [false, { option: true }],

  last: [({}, provide) => provide({}), { scope: 'worker' }],

  async context(
    { browser, last, sharesContext, viewport, locale, timezoneId, colorScheme },
    provide,
    result,
  ) {
    const options = JSON.stringify({ viewport, locale, timezoneId, colorScheme });
    if (last.shared?.options !== options) {
      await last.shared?.context.close();
      last.shared = undefined;
    }
    const context = last.shared?.context ?? (await browser.newContext());
    if (sharesContext && !last.shared) {
      last.shared = { options, context, idleTab: await context.newPage() };
      await last.shared.idleTab.goto('/metadata.json');
    }

    await provide(context);

    const idleTab = last.shared?.idleTab;
    if (result.status === 'passed' && (await idleTab?.evaluate(isUntouched))) {
      for (const tab of context.pages()) if (tab !== idleTab) await tab.close();
      await idleTab.evaluate(clearStorage);
    } else {
      last.shared = undefined;
      await context.close();
    }
  },
});

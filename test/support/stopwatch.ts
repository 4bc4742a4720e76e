import { expect, type Page } from '@playwright/test';

/**
 * What shows that the data is drawn: a part of a text, or `count` visible matches of text, selector or both.
 * A `download` ends when the browser is handed the file.
 */
export type Until = string | { text?: string; selector?: string; count?: number; download?: true };

const GIVE_UP_MS = 60_000;

/** Runs in every frame, and reports the finger lifting and the end of the first frame that shows the data. */
function watch({ text = '', selector = '', count = 1, download = false, binding }) {
  const report = (moment: string, at: number) => window[binding](moment, performance.timeOrigin + at);
  addEventListener('pointerup', ({ timeStamp }) => report('tapped', timeStamp), {
    capture: true,
    once: true,
  });
  if (download) return;

  function* candidates() {
    if (selector) return yield* document.querySelectorAll(selector);
    const texts = document.createTreeWalker(document, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) yield texts.currentNode.parentElement;
  }
  const matches = (element) =>
    element.checkVisibility() &&
    element.textContent.includes(text) &&
    !element.closest('#root [aria-hidden=true]');
  const isShown = () => [...new Set(candidates())].filter(matches).length >= count;

  if (isShown()) return void report('drawn', 0);
  new MutationObserver((_changes, observer) => {
    if (!isShown()) return;
    observer.disconnect();
    // A task queued from a frame's callback runs once that frame is painted.
    requestAnimationFrame(() =>
      scheduler.postTask(() => report('drawn', performance.now()), { priority: 'user-blocking' }),
    );
  }).observe(document, { subtree: true, childList: true, characterData: true, attributes: true });
}

let uses = 0;

/**
 * The page's own times, in ms since 1970, of a tap and of the drawn data, so Playwright's delays are left out.
 * With no tap it reloads the page, and starts from the navigation.
 */
export async function timeInPage(page: Page, until: Until, tap?: () => Promise<unknown>) {
  const binding = `stopwatch${++uses}`;
  const watched = { ...(typeof until === 'string' ? { text: until } : until), binding };
  const moments: Record<string, number> = {};
  await page.exposeFunction(binding, (moment, at) => (moments[moment] ??= at));
  const watching = await page.addInitScript(watch, watched);
  if (watched.download) page.once('download', () => (moments.drawn = Date.now()));

  if (tap) {
    await Promise.all(page.frames().map((frame) => frame.evaluate(watch, watched)));
    await tap();
  } else {
    await page.reload();
    moments.tapped = await page.evaluate(() => performance.timeOrigin);
  }
  const message = `${JSON.stringify(until)} is drawn`;
  await expect
    .poll(() => moments.drawn && moments.tapped, { message, timeout: GIVE_UP_MS, intervals: [20] })
    .toBeTruthy();
  await watching.dispose();
  expect(moments.drawn, `${message} only after the tap`).toBeGreaterThan(moments.tapped);
  return { from: moments.tapped, to: moments.drawn };
}

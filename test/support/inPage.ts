// These functions run inside the browser, so each stands alone.

/** Resolves once nothing has changed for a moment. A spinner never rests, hence the limit. */
export async function settle() {
  await document.fonts.ready;
  await new Promise<void>((resolve) => {
    let quiet = setTimeout(finish, 200);
    const limit = setTimeout(finish, 2000);
    const observer = new MutationObserver(() => {
      clearTimeout(quiet);
      quiet = setTimeout(finish, 200);
    });
    observer.observe(document, { subtree: true, childList: true, attributes: true, characterData: true });
    function finish() {
      observer.disconnect();
      [quiet, limit].forEach(clearTimeout);
      resolve();
    }
  });
}

/** What a page sees when the user changes the system's language. */
export function switchLanguage(language: string) {
  Object.defineProperties(navigator, {
    language: { value: language, configurable: true },
    languages: { value: [language], configurable: true },
  });
  window.dispatchEvent(new Event('languagechange'));
}

/**
 * Enlarges text as a phone does: its size and line height, and nothing around it. react-native-web drops
 * `allowFontScaling` and `maxFontSizeMultiplier`, so they are read from the components that drew the text.
 */
export function scaleText(scale: number) {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(
    '[data-scaled] { font-size: var(--size) !important; line-height: var(--line) !important }',
  );
  document.adoptedStyleSheets = [sheet];

  function scaleOf(element: HTMLElement) {
    const own = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
    for (let owner = own?.return; owner && typeof owner.type !== 'string'; owner = owner.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = owner.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(scale, maxFontSizeMultiplier);
    }
    return element.matches('span') ? scaleOf(element.parentElement!) : scale;
  }

  new MutationObserver(() => {
    sheet.disabled = true;
    const texts = [...document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span, input, textarea')];
    const measured = texts.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight };
    });
    for (const { element, fontSize, lineHeight } of measured) {
      const enlarge = (length: string) =>
        length === 'normal' ? length : `calc(${length} * ${scaleOf(element)})`;
      element.dataset.scaled = '';
      element.style.setProperty('--size', enlarge(fontSize));
      element.style.setProperty('--line', enlarge(lineHeight));
    }
    sheet.disabled = false;
  }).observe(document, { subtree: true, childList: true });
}

declare global {
  interface Window {
    ReactNativeWebView: { postMessage(text: string): void };
  }
}

/** The page's first message. All others are JSON. */
export const PAGE_READY = 'ready';

/** The page's side of `usePage`. Call it once the page can take messages; it returns the way to answer. */
export function connectToApp<ToPage, FromPage>(receive: (message: ToPage) => void) {
  // Android sends the event to `document` without bubbling, so only a capturing listener hears it on both.
  window.addEventListener('message', ({ data }: MessageEvent<string>) => receive(JSON.parse(data)), true);
  window.ReactNativeWebView.postMessage(PAGE_READY);
  return (message: FromPage) => window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

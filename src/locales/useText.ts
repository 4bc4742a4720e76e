import { useSyncExternalStore } from 'react';

import { i18n, t } from './index';

function subscribe(onChange: () => void) {
  i18n.on('languageChanged', onChange);
  return () => i18n.off('languageChanged', onChange);
}

const currentLanguage = () => i18n.language;

/** Every row calls this several times, and react-i18next's hook copies the whole instance for each caller. */
export function useText() {
  useSyncExternalStore(subscribe, currentLanguage);
  return t;
}

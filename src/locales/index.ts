// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { en } from './en';
import type { KeysOf } from './translation';
import { zh } from './zh';

type TextKey = KeysOf<typeof en>;

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en }, zh: { translation: zh } },
  initAsync: false,
  // Strings are drawn as text, never as HTML.
  interpolation: { escapeValue: false },
});

/** Components get this from `useText`, so as to follow a change of language. */
export const t = (key: TextKey, values?: Record<string, string | number>): string => i18n.t(key, values);

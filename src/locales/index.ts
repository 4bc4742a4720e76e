// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { DateTime } from 'luxon';

import { en } from './en';
import type { KeysOf } from './translation';
import { zh } from './zh';

type TextKey = KeysOf<typeof en>;
type Values = Record<string, string | number | Message>;

/** Words kept as data, so that they can be stored now and drawn later in the language of that day. */
export interface Message {
  key?: string;
  values?: Values;
  /** As first worded. It stands where there is no key, or where a later release has dropped the key. */
  text: string;
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en }, zh: { translation: zh } },
  initAsync: false,
  // Strings are drawn as text, never as HTML.
  interpolation: { escapeValue: false },
});
i18n.services.formatter?.add('lowerFirst', (text: string) => text.charAt(0).toLowerCase() + text.slice(1));
i18n.services.formatter?.add('date', (isoDate: string) =>
  DateTime.fromISO(isoDate, { locale: 'en-US' }).toFormat(i18n.t('time.datePattern')),
);

const translated = (values: Values = {}) =>
  Object.fromEntries(
    Object.entries(values).map(([name, value]) => [name, isMessage(value) ? translate(value) : value]),
  );

const isMessage = (value: unknown): value is Message => typeof value === 'object' && value !== null;

/** A list asks for the same few labels in every row, and each look-up is slow. */
const plainTexts = new Map<TextKey, string>();
i18n.on('languageChanged', () => plainTexts.clear());

let recorded: Message[] | undefined;

/** Components get this from `useText`, so as to follow a change of language. */
export function t(key: TextKey, values?: Values): string {
  const text = values ? i18n.t(key, translated(values)) : (plainTexts.get(key) ?? i18n.t(key));
  if (!values) plainTexts.set(key, text);
  recorded?.push({ key, values, text });
  return text;
}

/** Also gives the Message behind each text that `work` worded, since zod's errors can only be strings. */
export function withMessages<Result>(work: () => Result) {
  const [outer, messages] = [recorded, [] as Message[]];
  recorded = messages;
  try {
    return { result: work(), messages };
  } finally {
    recorded = outer;
  }
}

/** A message is stored, so its values must contain no secret. */
export const msg = (key: TextKey, values?: Values): Message => ({ key, values, text: t(key, values) });

/** Words that are not ours to translate, such as a panel's or a file's name. */
export const verbatim = (text: string): Message => ({ text });

export function translate({ key, values, text }: Message): string {
  if (key === undefined) return text;
  let isWhole = true;
  const worded: unknown = i18n.t(key, {
    ...translated(values),
    defaultValue: '',
    returnObjects: true,
    // A later release's string may ask for a value that was not stored.
    missingInterpolationHandler: () => ((isWhole = false), ''),
  });
  return isWhole && typeof worded === 'string' && worded !== '' ? worded : text;
}

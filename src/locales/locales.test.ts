import { expect, onTestFinished, test } from 'vitest';

import { i18n, msg, t, translate } from '.';
import { parseOrThrow, wholeNumber } from '../panel/client/rules';
import { exactTime } from '../utils/times';
import { en } from './en';
import { zh } from './zh';

const strings = (section, path = '') =>
  Object.entries(section).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : strings(value, `${path}${key}.`),
  );

const placeholders = (language) =>
  Object.fromEntries(
    strings(language)
      .filter(([key]) => !key.endsWith('_one'))
      .map(([key, text]) => [key, new Set(text.match(/{{\w+/g))]),
  );

test('Chinese has every string, with the same placeholders', () => {
  expect(placeholders(zh)).toEqual(placeholders(en));
});

test('a phrase that is used twice has one translation', () => {
  const chinese = Object.fromEntries(strings(zh));
  const phrases = strings(en).filter(([key, text]) => key in chinese && text.split(' ').length > 2);
  const translations = new Map(phrases.map(([key, text]) => [text, chinese[key]]));
  expect(phrases.filter(([key, text]) => translations.get(text) !== chinese[key])).toEqual([]);
});

test("a server's text is never taken for markup or a template", () => {
  const name = '<b>$t(common.save) {{name}} $&';
  expect(t('common.actionsFor', { name })).toBe(`Actions for ${name}`);
});

test.each([
  ['whose key has gone', { key: 'common.dropped', text: 'As first worded' }],
  ['whose string now needs another value', { key: 'common.actionsFor', text: 'As first worded' }],
  ['whose key has become a section', { key: 'common', text: 'As first worded' }],
])('a stored message %s keeps its words', (_case, message) => {
  expect(translate(message)).toBe('As first worded');
});

test('a stored message keeps a name that looks like a template', () => {
  const message = msg('common.actionsFor', { name: '{{other}}' });
  expect(translate({ ...message, text: '' })).toBe('Actions for {{other}}');
});

test("a stored time and a rule's refusal follow the language", async () => {
  const time = exactTime(new Date(2027, 0, 5, 3, 0, 2).getTime());
  const { reason } = await (async () => parseOrThrow(wholeNumber(1, 9), 0))().catch((error) => error);
  expect([time.text, reason.text]).toEqual(['5 Jan 2027 03:00:02', 'Enter a whole number from 1 to 9.']);

  onTestFinished(() => i18n.changeLanguage('en'));
  await i18n.changeLanguage('zh');
  expect([time, reason].map(translate)).toEqual([
    '2027年1月5日 03:00:02',
    t('rules.range', { min: 1, max: 9 }),
  ]);
});

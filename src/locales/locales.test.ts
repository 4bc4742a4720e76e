import { expect, test } from 'vitest';

import { t } from '.';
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

test("a server's text is never taken for markup or a template", () => {
  const name = '<b>$t(common.save) {{name}} $&';
  expect(t('common.actionsFor', { name })).toBe(`Actions for ${name}`);
});

import fc from 'fast-check';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';

import { decodeDeclared, encodingChoices } from './encodingChoices';
import { charactersMissingFrom, decodeText, encodeText, encodingNames } from './encodings';
import { showStrayBytes } from './strayBytes';

test('any bytes come back from any encoding, also around an edit', () => {
  const property = fc.property(
    fc.uint8Array({ maxLength: 40 }),
    fc.constantFrom(...encodingNames),
    (bytes, encoding) => {
      const edit = [...encodeText('a\n', encoding)];
      expect([...encodeText(`a\n${decodeText(bytes, encoding)}a\n`, encoding)]).toEqual([
        ...edit,
        ...bytes,
        ...edit,
      ]);
    },
  );
  fc.assert(property, { seed: 13, numRuns: 1500 });
});

test.each([
  ['Windows-1252', 'Müller €'],
  ['Windows-1251', 'Привет'],
  ['Shift-JIS', '日本語 表'],
  ['GBK', '中文'],
  ['UTF-16 LE', 'Grüße'],
])('%s is not guessed, and is offered with its sample', (encoding, words) => {
  const bytes = iconv.encode(`<?php\n$a = '${words}';\n`, encoding);
  expect(decodeDeclared(bytes)).toBeNull();
  expect(encodingChoices(bytes)).toContainEqual({ encoding, sample: `$a = '${words}';` });
});

test.each(['UTF-8', 'UTF-16 LE', 'UTF-16 BE'])('%s with a BOM opens at once', (encoding) => {
  expect(decodeDeclared(iconv.encode('\ufeffé😀', encoding))).toEqual({ encoding, text: '\ufeffé😀' });
});

test('one stray byte in a long UTF-8 text spoils nothing else', () => {
  const half = '中文😀\n'.repeat(1000);
  const text = decodeText(Buffer.concat([Buffer.from(half), Buffer.of(0xe9), Buffer.from(half)]), 'UTF-8');
  expect(showStrayBytes(text)).toBe(`${half}\\xE9${half}`);
  expect(decodeText(Buffer.alloc(5000, 0xe9), 'UTF-8')).toBeNull();
});

test('a binary file has no encoding to choose', () => {
  for (const bytes of [
    Buffer.from('a\0b'),
    Buffer.alloc(100),
    Buffer.from('89504e470d0a1a0a0000000d', 'hex'),
  ]) {
    expect([decodeDeclared(bytes), encodingChoices(bytes)]).toEqual([null, []]);
  }
});

test('a character that an encoding lacks, or would swap for a look-alike, is named', () => {
  expect(charactersMissingFrom('GBK', '中文a😀')).toEqual(['😀']);
  expect(charactersMissingFrom('Shift-JIS', '¥100')).toEqual(['¥']);
});

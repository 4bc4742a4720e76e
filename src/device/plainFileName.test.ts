import fc from 'fast-check';
import { dirname, join } from 'node:path/posix';
import { expect, test } from 'vitest';

import { plainFileName } from './plainFileName';

test.each([
  ['shop_db 100%.sql.gz', 'shop_db 100%.sql.gz'],
  ['.env', '.env'],
  ['备份🔥.zip', '备份🔥.zip'],
  ['../../databases/RKStorage', '.._.._databases_RKStorage'],
  ['..', '_'],
  [' ', '_'],
  ['[id].tsx', '_id_.tsx'],
  ['photo\u202egnp.apk', 'photo_gnp.apk'],
  [`${'备'.repeat(300)}.zip`, `${'备'.repeat(83)}.zip`],
])('%j becomes %j', (name, plain) => {
  expect(plainFileName(name)).toBe(plain);
});

test('no name leaves its folder', () => {
  const names = fc.string({ unit: fc.constantFrom('.', '/', '\\', ' ', '\0', '\n', 'a') });
  fc.assert(
    fc.property(names, (name) => {
      expect(dirname(join('/cache/one', plainFileName(name)))).toBe('/cache/one');
    }),
  );
});

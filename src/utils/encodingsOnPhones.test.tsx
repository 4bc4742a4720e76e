import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import iconv from 'iconv-lite';

import { decodeText, encodeText } from './encodings';

// Under the phones' presets the library runs its own codecs, since Expo's TextDecoder knows only UTF-8.
test.each([
  ['UTF-8', '\ufeffé😀'],
  ['UTF-16 BE', '\ufeffé😀'],
  ['GBK', '中文'],
  ['Windows-1251', 'Привет'],
])('%s is read and written', (encoding, text) => {
  const sent = iconv.encode(text, encoding).toString('base64');
  expect(decodeText(fromBase64(sent), encoding)).toBe(text);
  expect(toBase64(encodeText(text, encoding))).toBe(sent);
});

import { isAscii, isUtf8 } from 'node:buffer';

import iconv from 'iconv-lite';

const BOM = '\ufeff';
const startsWith = (bytes: Buffer, hex: string) => bytes.subarray(0, hex.length / 2).toString('hex') === hex;

/** BaoTa first guesses the encoding; every edition then tries UTF-8 and GBK. Null if none fits. */
export function decode(bytes: Buffer, guesses: boolean): { encoding: string; data: string } | null {
  if (guesses && (startsWith(bytes, 'fffe') || startsWith(bytes, 'feff'))) {
    return { encoding: 'UTF-16', data: iconv.decode(bytes, 'utf-16') };
  }
  if (isUtf8(bytes)) {
    const data = bytes.toString();
    if (guesses && data.startsWith(BOM)) return { encoding: 'UTF-8-SIG', data: data.slice(1) };
    return { encoding: guesses && data !== '' && isAscii(bytes) ? 'ascii' : 'utf-8', data };
  }
  const data = iconv.decode(bytes, 'gbk');
  return iconv.encode(data, 'gbk').equals(bytes) ? { encoding: 'GBK', data } : null;
}

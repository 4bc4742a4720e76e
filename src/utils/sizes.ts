import { filesize } from 'filesize';

/** In units of 1,024, as the panel and `df -h` count. */
export function formatBytes(bytes: number) {
  const { value, symbol } = filesize(bytes, { standard: 'jedec', round: 1, output: 'object' });
  return `${Number(value) >= 100 ? Math.round(Number(value)) : value} ${symbol}`;
}

export const formatRate = (bytesPerSecond: number) => `${formatBytes(Math.round(bytesPerSecond))}/s`;

export const formatPercent = (percent: number) => `${Math.round(percent)}%`;

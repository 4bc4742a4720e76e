import { crc32, deflateSync } from 'node:zlib';

const [WIDTH, HEIGHT] = [240, 160];

function colorAt(x: number, y: number) {
  if (y > 112 + 10 * Math.sin(x / 26)) return [22, 84, 90];
  if (y > 96 + 14 * Math.cos(x / 38)) return [42, 125, 120];
  return Math.hypot(x - 160, y - 62) < 26 ? [255, 236, 179] : [250, 130 + y / 2, 70 + y / 2];
}

function chunk(type: string, data: Buffer) {
  const bytes = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
  bytes.writeUInt32BE(data.length);
  bytes.writeUInt32BE(crc32(bytes.subarray(4, -4)), bytes.length - 4);
  return bytes;
}

/** A PNG of hills at sunset. */
export function drawPicture() {
  const pixels: number[] = [];
  for (let y = 0; y < HEIGHT; y += 1) {
    pixels.push(0);
    for (let x = 0; x < WIDTH; x += 1) pixels.push(...colorAt(x, y));
  }
  return Buffer.concat([
    Buffer.from('\x89PNG\r\n\x1a\n', 'latin1'),
    chunk('IHDR', Buffer.of(0, 0, 0, WIDTH, 0, 0, 0, HEIGHT, 8, 2, 0, 0, 0)),
    chunk('IDAT', deflateSync(Buffer.from(pixels))),
    chunk('IEND', Buffer.alloc(0)),
  ]);
}

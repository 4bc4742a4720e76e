import { expect, test } from 'vitest';

import { createOutputFeed } from './outputFeed';

test('a flood waits for the page, and only its newest part is kept', () => {
  const written: string[] = [];
  const feed = createOutputFeed((text) => written.push(text));
  for (let line = 0; line <= 100_000; line += 1) feed.push(`${String(line).padStart(80)}\n`);
  expect(written.splice(0).join('').length).toBeLessThan(5000);

  feed.onWritten();
  const [rest] = written;
  expect(rest.length).toBeLessThanOrEqual(2_000_000);
  const newest = Array.from({ length: 5000 }, (_none, index) => 95_001 + index);
  expect(rest.split('\n').slice(-5001, -1).map(Number)).toEqual(newest);
});

import { expect, test } from 'vitest';

import { createOutputFeed } from './outputFeed';

test('a flood waits for the page, and only its newest part is kept', () => {
  const written: string[] = [];
  const feed = createOutputFeed((text) => written.push(text));
  for (let line = 0; line <= 100_000; line += 1) feed.push(`${String(line).padStart(80)}\n`);
  expect(written).toHaveLength(1);

  feed.onWritten();
  expect(written[1].length).toBeLessThanOrEqual(2_000_000);
  expect(written[1].split('\n').slice(-5001, -1).map(Number)).toEqual(
    Array.from({ length: 5000 }, (_, index) => 95_001 + index),
  );
});

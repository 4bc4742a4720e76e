import { expect, test } from 'vitest';

import { straightenKeystroke } from './straighten';

test.each([
  ['a typed quote', 'root ', 'root “', 'root "'],
  ['a quote in the middle', 'Johns ’', 'John’s ’', "John's ’"],
  ['a second hyphen', 'ls -', 'ls —', 'ls --'],
  ['a key over a selection', 'old text', '‘', "'"],
])('straightens %s', (_name, before, after, expected) => {
  expect(straightenKeystroke(before, after)).toBe(expected);
});

test.each([
  ['pasted text', '', 'John’s cv'],
  ['a quote that a deletion moved', 'John’s', 'Joh’s'],
  ['a quote that is left at the end', 'John’s', 'John’'],
  ['an emoji', '😀', '😁'],
])('keeps %s', (_name, before, after) => {
  expect(straightenKeystroke(before, after)).toBe(after);
});

import { expect, test } from 'vitest';
import { z } from 'zod';

import { memoryTextStore } from '../../test/support/memoryServices';
import { openRecords } from './records';

const notes = { name: 'note', schema: z.object({ text: z.string() }) };
const stored = (data, version = 1) => JSON.stringify({ version, data });

function storeWith(items) {
  const store = memoryTextStore();
  for (const [key, value] of Object.entries(items)) store.items.set(key, value);
  return store;
}

test('a damaged record, or one from a later release, is kept while the rest load', async () => {
  const unreadable = {
    'note/cut': '{"version":1,"da',
    'note/odd': stored({ text: 1 }),
    'note/later': stored({ text: 'c' }, 2),
  };
  const store = storeWith({ ...unreadable, 'note/good': stored({ text: 'a' }) });
  const records = openRecords(store, notes);
  await records.put('new', { text: 'b' });
  expect(records.state.getState()).toEqual({ good: { text: 'a' }, new: { text: 'b' } });
  expect(Object.fromEntries(store.items)).toMatchObject(unreadable);
});

test('changes made before the load has finished build on what was stored', async () => {
  const store = storeWith({ 'note/a': stored({ text: 'a' }), 'note/other': stored({ text: 'other' }) });
  const records = openRecords(store, notes);
  await Promise.all(['b', 'c'].map((letter) => records.update('a', ({ text }) => ({ text: text + letter }))));
  expect(Object.fromEntries(store.items)).toEqual({
    'note/a': stored({ text: 'abc' }),
    'note/other': stored({ text: 'other' }),
  });
});

test('each older record goes through the migrations after its version', async () => {
  const store = storeWith({ 'note/a': stored('a'), 'note/b': stored(['b'], 2) });
  const records = openRecords(store, { ...notes, migrations: [(text) => [text], ([text]) => ({ text })] });
  await records.put('c', { text: 'c' });
  expect(records.state.getState()).toEqual({ a: { text: 'a' }, b: { text: 'b' }, c: { text: 'c' } });
  expect(store.items.get('note/c')).toBe(stored({ text: 'c' }, 3));
});

test('a field that the schema does not name is never stored', async () => {
  const store = storeWith({});
  await openRecords(store, notes).put('a', { text: 'a', apiKey: 'secret' });
  expect(store.items.get('note/a')).toBe(stored({ text: 'a' }));
});

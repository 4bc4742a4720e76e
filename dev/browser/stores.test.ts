import { expect, it } from 'vitest';

import { secretRef } from '../../src/storage/secrets';
import { DEMO_KEY } from '../demoKey';
import { createKeyStore } from './stores';

function webStorage() {
  const items = new Map();
  return {
    items,
    getItem: (key) => items.get(key) ?? null,
    setItem: (key, value) => items.set(key, value),
    removeItem: (key) => items.delete(key),
  };
}

it('keeps the demo key and draft keys over a reload, and writes a real key nowhere', async () => {
  const [lasting, tab] = [webStorage(), webStorage()];
  const [demo, real, draft] = [
    secretRef('a', 'api-key'),
    secretRef('b', 'api-key'),
    secretRef('b', 'draft-key'),
  ];
  const keys = createKeyStore(lasting, tab);
  await keys.set(demo, DEMO_KEY);
  await keys.set(real, DEMO_KEY);
  await keys.set(real, 'a real key');
  await keys.set(draft, 'seal');
  expect(await keys.get(real)).toBe('a real key');
  expect([...lasting.items.values(), ...tab.items.values()]).toEqual(['true', 'seal']);

  const reloaded = createKeyStore(lasting, tab);
  expect(await Promise.all([demo, real, draft].map(reloaded.get))).toEqual([DEMO_KEY, null, 'seal']);
});

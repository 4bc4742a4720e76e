import { expect, test, vi } from 'vitest';

import { metroAddress } from './metroAddress';

vi.mock('react-native', () => {
  const SourceCode = { getConstants: () => ({ scriptURL: 'http://192.0.2.7:8082/index.bundle?dev=true' }) };
  return { TurboModuleRegistry: { getEnforcing: (name) => ({ SourceCode })[name] } };
});

test('a phone looks for the demo panels where its bundle came from', () => {
  expect(metroAddress()).toBe('192.0.2.7:8082');
});

import { expect, test } from 'vitest';

import release110 from '../../test/stored/1.1.0.json';
import { createMemoryServices } from '../../test/support/memoryServices';
import { allResumers } from './resumers';
import { allUndoers } from './undoers';

const services = createMemoryServices();
const stored = (field: string) => Object.values(release110).flatMap(({ data }) => data?.[field] ?? []);
const ofKind = (all, kind: string) => all.find((one) => one.kind === kind);

test.each(stored('undo'))('a stored Undo of the kind $kind still gives its change', ({ kind, data }) => {
  expect(ofKind(allUndoers(), kind).open(data).change(services).touches).not.toEqual([]);
});

test.each(stored('checkpoint'))(
  'a stored checkpoint of the kind $kind still gives its change',
  ({ kind, data }) => {
    expect(ofKind(allResumers(), kind).resume(data, services).touches).not.toEqual([]);
  },
);

import { expect, test, vi } from 'vitest';

import { createMemoryServices } from '../../../test/support/memoryServices';
import { openDraft } from '../../storage/drafts';
import { createEditing } from './editing';

const file = { path: '/root/a.txt', text: 'one\n', encoding: 'utf-8', mtime: 100, readOnly: null };

async function open(services = createMemoryServices(), onServer = file) {
  const drafts = openDraft(services, 'server-1', file.path);
  const onDraftFailure = vi.fn();
  const editing = createEditing(drafts, onDraftFailure);
  editing.start(onServer, await drafts.read());
  const work = () => editing.state.getState()!;
  async function typeFirst(insert: string) {
    editing.edit(work().revision, [{ from: 0, to: 0, insert }]);
    await editing.keepDraftNow();
  }
  return { services, drafts, editing, work, typeFirst, onDraftFailure };
}

test('the draft goes on Save', async () => {
  const { editing, drafts, work, typeFirst } = await open();
  await typeFirst('A');
  expect(await drafts.read()).not.toBeNull();
  const { text, markSaved } = editing.prepareSave()!;
  markSaved({ ...file, text, mtime: 101 });
  expect([work().isDirty, await drafts.read()]).toEqual([false, null]);
});

test('the draft goes on Discard, and a late edit from before it is ignored', async () => {
  const { editing, drafts, work, typeFirst } = await open();
  await typeFirst('A');
  const { revision, edits } = work();
  editing.discard();
  editing.edit(revision, edits);
  expect([work().isDirty, await drafts.read()]).toEqual([false, null]);
});

test('what is typed during a save stays unsaved, and survives a restart with no false conflict', async () => {
  const { services, editing, typeFirst } = await open();
  await typeFirst('A');
  const saved = { ...file, text: 'Aone\n', mtime: 101 };
  const { markSaved } = editing.prepareSave()!;
  await typeFirst('AB');
  markSaved(saved);
  await editing.keepDraftNow();

  const restarted = await open(services, saved);
  expect(restarted.editing.prepareSave()).toMatchObject({ text: 'ABone\n', known: saved });
});

test('a restored draft still expects the version that it was made from', async () => {
  const { services, typeFirst } = await open();
  await typeFirst('A');
  const restarted = await open(services, { ...file, text: 'theirs\n', mtime: 200 });
  expect(restarted.editing.prepareSave()).toMatchObject({ text: 'Aone\n', known: file });
  restarted.editing.discard();
  expect(restarted.work().base).toBe('theirs\n');
});

test('a draft that did reach the server is dropped, and the next save meets no conflict', async () => {
  const { services, typeFirst } = await open();
  await typeFirst('A');
  const arrived = { ...file, text: 'Aone\n', mtime: 200 };
  const restarted = await open(services, arrived);
  expect(await restarted.drafts.read()).toBeNull();
  expect(restarted.editing.prepareSave()!.known).toEqual(arrived);
});

test('a full phone is reported once, and the edits can still be saved', async () => {
  const { services, editing, typeFirst, onDraftFailure } = await open();
  services.files.kept.write = () => Promise.reject(new Error('No space'));
  await typeFirst('A');
  await typeFirst('AB');
  expect(onDraftFailure).toHaveBeenCalledTimes(1);
  expect(editing.prepareSave()!.text).toBe('ABone\n');
});

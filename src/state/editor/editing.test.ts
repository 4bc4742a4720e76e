import iconv from 'iconv-lite';
import { expect, test, vi } from 'vitest';

import { runtimeForTest } from '../../../test/support/runtimeForTest';
import { standInForTest } from '../../../test/support/standInForTest';
import { decodeAs } from '../../panel/editor/open';
import { announceMove } from '../../panel/files/moves';
import { createEditing } from './editing';
import { learnRealPath, loadFile } from './loading';

const PATH = '/srv/site/a.txt';

async function phone(content: string | Buffer = 'one\n') {
  const standIn = await standInForTest();
  const { disk } = standIn.machine;
  disk.write(PATH, content, { mtime: 100 });
  const app = await runtimeForTest([standIn]);
  const panel = app.connections.panelOf('server-1');

  async function open(path = PATH) {
    const onDraftFailure = vi.fn();
    const editing = createEditing(app.drafts, 'server-1', onDraftFailure);
    const release = editing.holdDraft();
    const load = () => loadFile(panel, path, editing, new AbortController().signal);
    const work = () => editing.state.getState();
    return {
      ...(await load()),
      editing,
      load,
      work,
      onDraftFailure,
      text: () => editing.prepareSave().wanted.text,
      async typeFirst(insert: string) {
        editing.edit(work().revision, [{ from: 0, to: 0, insert }]);
        await editing.keepDraftNow();
      },
      /** As when the app is killed. */
      leave: () => editing.keepDraftNow().then(release),
    };
  }

  async function leaveDraft(path = PATH) {
    const tab = await open(path);
    await tab.typeFirst('A');
    await learnRealPath(panel, tab.editing);
    await tab.leave();
  }
  return { app, disk, panel, open, leaveDraft, keptFiles: () => app.services.files.kept.items.size };
}

test('the draft goes on Save', async () => {
  const { open, keptFiles } = await phone();
  const { editing, work, typeFirst, leave } = await open();
  await typeFirst('A');
  expect(keptFiles()).toBeGreaterThan(0);
  const { known, wanted, markSaved } = editing.prepareSave();
  markSaved({ ...known, ...wanted, mtime: 101 });
  await leave();
  expect([work().isDirty, keptFiles()]).toEqual([false, 0]);
});

test('the draft goes on Discard, and a late edit from before it is ignored', async () => {
  const { open, leaveDraft, keptFiles } = await phone();
  await leaveDraft();
  const { editing, work, leave } = await open();
  const { revision, edits, isRestored } = work();
  editing.discard();
  editing.edit(revision, edits);
  await leave();
  expect([isRestored, work().isDirty, keptFiles()]).toEqual([true, false, 0]);
});

test('what is typed during a save stays unsaved, and survives a restart with no false conflict', async () => {
  const { open, disk } = await phone();
  const { editing, typeFirst, leave } = await open();
  await typeFirst('A');
  const { known, markSaved } = editing.prepareSave();
  await typeFirst('AB');
  disk.write(PATH, 'Aone\n', { mtime: 101 });
  const saved = { ...known, text: 'Aone\n', mtime: 101 };
  markSaved(saved);
  await leave();
  expect((await open()).editing.prepareSave()).toMatchObject({ wanted: { text: 'ABone\n' }, known: saved });
});

test('a later file of the same name opens as it is, and the draft is only offered', async () => {
  const { open, leaveDraft, disk } = await phone();
  await leaveDraft();
  disk.write(PATH, 'another\n');
  const { editing, text } = await open();
  expect(text()).toBe('another\n');
  editing.answerOffer(true);
  expect(editing.prepareSave()).toMatchObject({
    wanted: { text: 'Aone\n' },
    known: { text: 'one\n', mtime: 100 },
  });
});

test('a draft is merged with what has changed in other lines, and stays one draft', async () => {
  const { open, leaveDraft, disk } = await phone('one\ntwo\nthree\n');
  await leaveDraft();
  disk.write(PATH, 'one\ntwo\n3\n', { mtime: 200 });
  const { editing, leave } = await open();
  editing.answerOffer(true);
  await leave();
  expect((await open()).editing.prepareSave()).toMatchObject({
    wanted: { text: 'Aone\ntwo\n3\n' },
    known: { text: 'one\ntwo\n3\n', mtime: 200 },
  });
  expect((await open()).work()).toMatchObject({ isDirty: false, offered: undefined });
});

test('a draft that did reach the server is dropped', async () => {
  const { open, leaveDraft, disk, keptFiles } = await phone();
  await leaveDraft();
  disk.write(PATH, 'Aone\n');
  const { work, leave } = await open();
  await leave();
  expect([work().isDirty, work().offered, keptFiles()]).toEqual([false, undefined, 0]);
});

test("discarding in one tab leaves the other's draft", async () => {
  const { open } = await phone();
  const first = await open();
  await first.typeFirst('A');
  const second = await open();
  await second.typeFirst('B');
  second.editing.discard();
  await Promise.all([first.leave(), second.leave()]);
  expect((await open()).text()).toBe('Aone\n');
});

test('a draft and an open editor follow a rename of their folder', async () => {
  const { open, leaveDraft, disk, panel } = await phone();
  const stillOpen = await open();
  await leaveDraft();
  disk.move('/srv/site', '/srv/shop');
  announceMove(panel, '/srv/site', '/srv/shop');
  expect(stillOpen.work().file.path).toBe('/srv/shop/a.txt');
  expect((await open('/srv/shop/a.txt')).text()).toBe('Aone\n');
});

test('a draft belongs to the real path, and to no other file of that name', async () => {
  const { open, leaveDraft, disk } = await phone();
  for (const link of ['/srv/current', '/srv/live']) disk.link(link, 'site');
  disk.write('/srv/other/a.txt', 'one\n');
  await leaveDraft('/srv/current/a.txt');
  expect((await open('/srv/other/a.txt')).text()).toBe('one\n');
  expect((await open('/srv/live/a.txt')).text()).toBe('Aone\n');
});

test('a draft remembers the encoding that was chosen', async () => {
  const { open } = await phone(iconv.encode('Müller', 'win1252'));
  const { opened, editing, typeFirst, leave } = await open();
  editing.start(decodeAs(opened.file, 'Windows-1252'));
  await typeFirst('A');
  await leave();
  expect((await open()).text()).toBe('AMüller');
});

test('a change on the server replaces the text only while nothing is edited', async () => {
  const { open, disk } = await phone();
  const { load, text, typeFirst } = await open();
  disk.write(PATH, 'two\n');
  await load();
  await typeFirst('A');
  disk.write(PATH, 'three\n');
  await load();
  expect(text()).toBe('Atwo\n');
});

test('a full phone is reported once, and the edits can still be saved', async () => {
  const { app, open } = await phone();
  const { text, typeFirst, onDraftFailure } = await open();
  app.services.files.kept.write = () => Promise.reject(new Error('No space'));
  await typeFirst('A');
  await typeFirst('AB');
  expect(onDraftFailure).toHaveBeenCalledTimes(1);
  expect(text()).toBe('ABone\n');
});

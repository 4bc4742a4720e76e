import { onlineManager } from '@tanstack/react-query';
import { describe, expect, onTestFinished, test } from 'vitest';
import { z } from 'zod';

import { runtimeForTest } from '../../test/support/runtimeForTest';
import { standInForTest } from '../../test/support/standInForTest';
import { i18n, msg, translate, verbatim } from '../locales';
import { FieldError, PanelError } from '../panel/client/errors';
import { canUndo } from '../storage/activity';
import { defineUndo } from './undo';

function gate() {
  let open;
  const opened = new Promise((resolve) => (open = resolve));
  return { open, opened };
}

const writeNote = (panel) => panel.write('/data?action=setPs', { table: 'sites', id: 1, ps: 'note' });

const change = (parts = {}) => ({
  touches: ['site:1'],
  title: msg('common.save'),
  run: (panel) => writeNote(panel).then(() => ({ verified: true })),
  done: () => msg('common.done'),
  refresh: [],
  ...parts,
});

/** Stops before or after its write, until released. */
function held(when: 'before' | 'after', parts = {}, result = {}) {
  const [reached, released] = [gate(), gate()];
  const hold = () => (reached.open(), released.opened);
  async function run(panel) {
    if (when === 'before') await hold();
    await writeNote(panel);
    if (when === 'after') await hold();
    return { verified: true, ...result };
  }
  return { ...change({ run, ...parts }), reached: reached.opened, release: released.open };
}

async function openApp(options?) {
  const standIn = await standInForTest();
  const app = await runtimeForTest([standIn], options);
  return {
    ...app,
    standIn,
    start: (started, startOptions?) => app.changes.start('server-1', started, startOptions),
    job: () => Object.values(app.changes.running.state.getState())[0],
    toastTexts: () => app.toasts.queue.getState().map(({ text }) => text),
    writes: () => standIn.calls.filter(({ action }) => action === 'setPs').length,
  };
}

describe('conflicts', () => {
  test.each([
    [['site:1', 'database:shop'], ['database:shop'], 'failed'],
    [['file:/www/a'], ['file:/www/a/b.txt'], 'failed'],
    [['file:/www/a/b.txt'], ['file:/'], 'failed'],
    [['file:/www/a'], ['file:/www/ab'], 'done'],
    [['site:1'], ['site:12'], 'done'],
  ])('while %j is changing, a change to %j is %s', async (first, second, kind) => {
    const { start } = await openApp();
    void start(held('before', { touches: first }));
    expect(await start(change({ touches: second }))).toMatchObject({ kind });
  });

  test('a refusal stays after the change in its way has ended, until it is tried again', async () => {
    const { start, toastTexts } = await openApp();
    const first = held('after');
    const ended = start(first);
    await first.reached;
    await start(change({ input: 'other' }));
    first.release();
    await ended;
    expect(toastTexts()).toEqual(['Wait for “Save” to finish.', 'Done']);
    await start(change({ input: 'other' }));
    expect(toastTexts()).toEqual(['Done']);
  });

  test('only the same change counts as a double tap', async () => {
    const { start } = await openApp();
    void start(held('before'), { input: { note: 'first' } });
    expect(await start(change(), { input: { note: 'first' } })).toEqual({ kind: 'skipped' });
    expect(await start(change(), { input: { note: 'second' } })).toMatchObject({
      message: 'Wait for “Save” to finish.',
    });
  });
});

describe('leaving a form', () => {
  test('before the write ends the change at once, and nothing is sent', async () => {
    const { start, writes, activity, toastTexts, status } = await openApp();
    const [form, slow] = [new AbortController(), held('before')];
    const outcome = start(slow, { signal: form.signal });
    await slow.reached;
    form.abort();
    expect(await outcome).toEqual({ kind: 'skipped' });
    slow.release();
    await status.refresh('server-1', 'automatic');
    expect([writes(), activity()[0].outcome, toastTexts()]).toEqual([0, 'cancelled', []]);
  });

  test('after the write says that it goes on, and then shows the whole result', async () => {
    const { start, job, activity, toastTexts } = await openApp();
    const warnings = [verbatim('The database was not created.')];
    const [form, slow] = [new AbortController(), held('after', { quiet: true }, { warnings })];
    const outcome = start(slow, { signal: form.signal });
    await slow.reached;
    expect(job().cancel).toBeUndefined();
    form.abort();
    expect(toastTexts()).toEqual([expect.stringContaining('continues')]);
    slow.release();
    await outcome;
    expect(toastTexts()).toEqual(['Done\nThe database was not created.']);
    expect(activity()[0]).toMatchObject({ outcome: 'done', warnings });
  });

  test("is not needed to see a field's error, which is neither a toast nor an entry", async () => {
    const { start, activity, toastTexts } = await openApp();
    const run = () => Promise.reject(new FieldError('name', verbatim('Taken')));
    expect(await start(change({ run }), { signal: new AbortController().signal })).toMatchObject({
      error: { field: 'name' },
    });
    expect([activity(), toastTexts()]).toEqual([[], []]);
    await start(change({ run }));
    expect(toastTexts()).toEqual(['Taken']);
  });
});

test('a cancellable job keeps Cancel after its first write, until it commits', async () => {
  const { start, job } = await openApp();
  const offered = [];
  async function run(panel, { commit }) {
    await writeNote(panel);
    offered.push(job().cancel !== undefined);
    commit();
    offered.push(job().cancel !== undefined);
    return { verified: true };
  }
  await start(change({ run, cancellable: true }));
  expect(offered).toEqual([true, false]);
});

test('a job no longer says that it is stopping once Cancel has come too late', async () => {
  const { start, job } = await openApp();
  const sent = held('after', { cancellable: true });
  let work;
  const ended = start({ ...sent, run: (panel, given) => ((work = given), sent.run(panel)) });
  await sent.reached;
  job().cancel();
  expect(job().isCancelling).toBe(true);
  work.commit({ force: true });
  expect(job()).toMatchObject({ isCancelling: false, cancel: undefined });
  sent.release();
  expect(await ended).toMatchObject({ kind: 'done' });
});

test('steps follow the plan, and one that was not planned joins it', async () => {
  const { start, job } = await openApp();
  let shown;
  async function run(_panel, { step }) {
    step(msg('common.open'));
    step(verbatim('a.txt'), 0.1);
    step(verbatim('b.txt'), 0.5);
    shown = job();
    return { verified: true };
  }
  await start(change({ run, steps: [msg('common.open'), msg('common.close')] }));
  expect(shown.steps.map(translate)).toEqual(['Open', 'b.txt', 'Close']);
  expect(shown.current).toMatchObject({ index: 1, fraction: 0.5 });
});

test('a write does not queue behind slow reads', async () => {
  const { start, standIn, status, connections } = await openApp();
  await status.refresh('server-1', 'automatic');
  standIn.faults.on('GetProcessList', { delayMs: 60_000 }, { times: 6 });
  let answered = 0;
  for (let read = 0; read < 6; read += 1) {
    const reading = connections.panelOf('server-1').read('/ajax?action=GetProcessList', {}, z.unknown());
    void reading.catch(() => undefined).then(() => (answered += 1));
  }
  expect(await start(change())).toMatchObject({ kind: 'done' });
  expect(answered).toBe(0);
});

describe('messages', () => {
  const refused = change({ run: () => Promise.reject(new PanelError('rejected')) });

  test('a retry that works takes the failure away', async () => {
    const { start, toastTexts } = await openApp();
    await start(refused);
    await start(refused);
    expect(toastTexts()).toHaveLength(1);
    await start(change());
    expect(toastTexts()).toEqual(['Done']);
  });

  test("another change's result waits for an unread failure", async () => {
    const { start, toastTexts } = await openApp();
    await start(refused);
    await start(change({ touches: ['site:2'] }));
    expect(toastTexts()).toEqual([expect.stringContaining('refused'), 'Done']);
  });

  test('one about a lost connection goes when the server answers', async () => {
    const { start, toastTexts, status } = await openApp();
    onlineManager.setOnline(false);
    await start(change()).finally(() => onlineManager.setOnline(true));
    expect(toastTexts()).toEqual([expect.stringContaining('Nothing was sent')]);
    await status.refresh('server-1', 'prompted');
    expect(toastTexts()).toEqual([]);
  });

  test('stored entries are translated when drawn', async () => {
    const { start, services } = await openApp();
    await start(refused);
    onTestFinished(() => i18n.changeLanguage('en'));
    await i18n.changeLanguage('zh');
    const restarted = await runtimeForTest([], { services });
    await expect.poll(restarted.activity).toHaveLength(1);
    const [{ title, summary }] = restarted.activity();
    expect([title, summary].map(translate)).toEqual(['保存', expect.stringContaining('面板')]);
  });
});

describe('Undo', () => {
  async function undoable(expiresAt?: number) {
    const server = { isPossible: true };
    const noteUndo = defineUndo({
      kind: 'note',
      schema: z.string(),
      change: (note) => change({ title: verbatim(`Put back ${note}`) }),
      isPossible: async () => server.isPossible,
    });
    const undoers = () => [noteUndo];
    const app = await openApp({ undoers });
    await app.start(change({ undo: () => noteUndo.with('the old note', expiresAt) }));
    const { id } = app.activity()[0];
    return { ...app, server, undoers, id, entry: () => app.activity().find((entry) => entry.id === id) };
  }

  test('works once, also after a restart of the app', async () => {
    const { services, undoers, id, writes } = await undoable();
    const restarted = await runtimeForTest([], { services, undoers });
    await expect.poll(restarted.activity).toHaveLength(1);
    expect(await restarted.changes.undo(id)).toMatchObject({ kind: 'done' });
    expect(await restarted.changes.undo(id)).toEqual({ kind: 'skipped' });
    expect(restarted.activity()).toMatchObject([
      { title: { text: 'Put back the old note' } },
      { undoneAt: expect.any(Number) },
    ]);
    expect(writes()).toBe(2);
  });

  test('sends nothing, and is withdrawn, once the server has moved on', async () => {
    const { changes, server, id, entry, writes } = await undoable();
    server.isPossible = false;
    expect(await changes.undo(id)).toMatchObject({ message: expect.stringContaining('no longer') });
    expect([canUndo(entry()), writes()]).toEqual([false, 1]);
  });

  test('ends when it expires', async () => {
    const { changes, id, writes } = await undoable(Date.now() - 1);
    expect([await changes.undo(id), writes()]).toEqual([{ kind: 'skipped' }, 1]);
  });
});

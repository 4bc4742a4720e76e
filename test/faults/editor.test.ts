import { expect, test } from 'vitest';

import { readHistory } from '../../src/panel/editor/history';
import { openFile, openText } from '../../src/panel/editor/open';
import { saveFile } from '../../src/panel/editor/save';
import { fileSaving, savingAs } from '../../src/state/editor/changes';
import { saveReverting } from '../../src/state/editor/reverting';
import { readsSurviveFaults, writesSurviveFaults } from '../support/faultTable';
import { clientFor, watchedJob } from '../support/panel';
import { runtimeForTest } from '../support/runtimeForTest';
import { standInForTest } from '../support/standInForTest';

const PATH = '/www/wwwroot/shop.example.test/index.php';
const wanted = { text: 'new\r\n', encoding: 'UTF-8' } as const;

function opened({ panel, standIn }, text = 'old\r\n') {
  standIn.machine.disk.write(PATH, text);
  return openText(panel, PATH);
}

const holdsWanted =
  (path: string) =>
  ({ machine }) =>
    machine.disk.readText(path) === wanted.text;

writesSurviveFaults([
  {
    name: 'save a file',
    call: 'editor.save',
    change: async (scene) => fileSaving(await opened(scene), wanted),
    tookEffect: holdsWanted(PATH),
  },
  {
    name: 'save as',
    call: 'editor.save',
    change: async (scene) => savingAs(`${PATH}.new`, await opened(scene), wanted, () => undefined),
    tookEffect: holdsWanted(`${PATH}.new`),
  },
  {
    name: 'put the old text back',
    call: 'editor.save',
    async change(scene) {
      const known = await opened(scene, wanted.text);
      return saveReverting(await saveFile(scene.panel, known, { ...wanted, text: 'mistake' }, watchedJob()));
    },
    tookEffect: holdsWanted(PATH),
  },
]);

async function startSave(prepare = (_standIn) => {}) {
  const standIn = await standInForTest();
  const app = await runtimeForTest([standIn]);
  const known = await opened({ standIn, panel: clientFor(standIn) });
  prepare(standIn);
  const outcome = await app.changes.start('server-1', fileSaving(known, wanted));
  return { app, outcome, onServer: () => standIn.machine.disk.readText(PATH) };
}

test('a save whose upload is lost has failed, and is not unknown', async () => {
  const { app, onServer } = await startSave(({ faults }) => faults.on('upload', 'drop-after', { times: 9 }));
  expect([app.activity()[0].outcome, onServer()]).toEqual(['failed', 'old\r\n']);
});

test('a full disk is named, and the file is intact', async () => {
  const { outcome, onServer } = await startSave(({ machine }) => (machine.profile.disks[0].usedPct = 100));
  expect([outcome.message, onServer()]).toEqual([expect.stringContaining('The disk is full'), 'old\r\n']);
});

test("Activity can undo a save, and stores none of the file's text", async () => {
  const { app, onServer } = await startSave();
  expect([...app.services.textStore.items.values()].join()).not.toMatch(/(old|new)\\r/);
  await app.changes.undo(app.activity()[0].id);
  expect(onServer()).toBe('old\r\n');
});

readsSurviveFaults({
  openFile: (panel) => openFile(panel, PATH),
  readHistory: (panel) => readHistory(panel, PATH),
});

import { expect, test } from 'vitest';

import { fileSaving } from '../../src/state/editor/changes';
import { openFile, openText } from '../../src/panel/editor/open';
import { saveFile } from '../../src/panel/editor/save';
import { readsSurviveFaults, writesSurviveFaults } from '../support/faultTable';
import { clientFor } from '../support/panel';
import { standInForTest } from '../support/standInForTest';

const PATH = '/www/wwwroot/shop.example.test/index.php';

const saving = (name: string, call: string, lineEnd: string) => ({
  name,
  call,
  async change({ panel, standIn }) {
    standIn.machine.disk.write(PATH, `old${lineEnd}`);
    return fileSaving(await openText(panel, PATH), `new${lineEnd}`, () => expect.unreachable());
  },
  tookEffect: ({ machine }) => machine.disk.readText(PATH) === `new${lineEnd}`,
});

writesSurviveFaults([
  saving('save a file', 'SaveFileBody', '\n'),
  saving('save through a copy', 'MvFile', '\r\n'),
]);

const faults = ['refuse', 'false-success', 'drop-before', 'drop-after', 'crash-after'] as const;
test.each(['CopyFile', 'SaveFileBody'].flatMap((call) => faults.map((fault) => [fault, call] as const)))(
  '%s at the copy’s %s fails the save and leaves the file alone',
  async (fault, call) => {
    const standIn = await standInForTest();
    const panel = clientFor(standIn);
    standIn.machine.disk.write(PATH, 'old\r\n');
    standIn.faults.on(call, fault);
    await expect(saveFile(panel, await openText(panel, PATH), 'new\r\n')).rejects.toMatchObject({
      code: expect.not.stringMatching('unknown'),
    });
    expect(standIn.machine.disk.readText(PATH)).toBe('old\r\n');
  },
);

readsSurviveFaults({ openFile: (panel) => openFile(panel, PATH) });

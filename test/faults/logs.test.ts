import { expect, test } from 'vitest';

import { logKinds, readLogPage } from '../../src/panel/logs/logs';
import { readsSurviveFaults } from '../support/faultTable';
import { clientFor } from '../support/panel';
import { withSoundClock } from '../support/soundClock';
import { standInForTest } from '../support/standInForTest';

const subject = { siteName: 'shop.example.test', taskId: 1 };

readsSurviveFaults(
  Object.fromEntries(
    logKinds.map((kind) => [kind, (panel) => readLogPage(withSoundClock(panel), { kind, ...subject })]),
  ),
);

test('a refused read is no empty log', async () => {
  const standIn = await standInForTest();
  standIn.faults.on('GetSiteLogs', { reply: { body: '{"status":false,"msg":"Permission denied"}' } });
  await expect(readLogPage(clientFor(standIn), { kind: 'siteAccess', ...subject })).rejects.toThrow(
    'Permission denied',
  );
});

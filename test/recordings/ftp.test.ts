import { describe, expect, test } from 'vitest';

import { fullEditionNames } from '../../dev/panel/editions';
import { ftpAccountsOf } from '../../dev/panel/ftp/accounts';
import { testPasswords } from '../../dev/testLogins';
import { listAllFtpAccounts, listFtpAccounts } from '../../src/panel/ftp/accounts';
import { editFtpAccount } from '../../src/panel/ftp/edit';
import { createFtpAccount, deleteFtpAccount, setFtpEnabled } from '../../src/panel/ftp/manage';
import { clientFor, replaying } from '../support/panel';
import { expectRecordedShape, recordedRequest, recording, recordings } from '../support/recordings';
import { standInForTest } from '../support/standInForTest';

test.each([
  [
    'aapanel-8.10',
    'ftp.list.ok',
    { username: 'spacec', note: '', path: '/www/wwwroot/myftpc', enabled: true },
  ],
  ['aapanel-8.10', 'sites.link.ftps', { username: 'linkedlater', siteId: 41 }],
  ['baota-11.7', 'ftp.list.after-edits', { id: 10, note: 'A & <B>', siteId: null }],
  ['aapanel-6.8', 'ftp.list.ok', { username: 'Mixed_Name_Longer_Than_16' }],
] as const)('%s %s is read without its passwords', async (edition, name, account) => {
  const { rows } = await listFtpAccounts(replaying([recording('ftp', edition, name)]).panel, 1);
  expect(rows).toContainEqual(expect.objectContaining(account));
  expect(JSON.stringify(rows)).not.toMatch(/Passw0rd|Example/);
});

describe.each(fullEditionNames)('%s', (edition) => {
  test('each write has the recorded route and fields', async () => {
    const standIn = await standInForTest(edition);
    const panel = clientFor(standIn);
    const input = { username: 'deploy', password: testPasswords.ftp, path: '/www/wwwroot/deploy', note: '' };
    await createFtpAccount(panel, input, 1);
    const [account] = await listAllFtpAccounts(panel);
    await editFtpAccount(panel, account, { ...input, path: '/srv/deploy' });
    await setFtpEnabled(panel, account, false);
    await deleteFtpAccount(panel, account);

    const outline = ({ route, params }) => `${route} ${Object.keys(params).sort()}`;
    const recorded = recordings('ftp', `${edition}/.*(add-ftp|ftp.password|path.ok|edit.path|status|delete)`);
    expect(
      standIn.calls
        .filter(({ path }) => path === '/ftp')
        .map(outline)
        .sort(),
    ).toEqual(recorded.map(recordedRequest).map(outline).sort());
  });

  test('the stand-in answers as the panel did, and spoils a password with $ as it does', async () => {
    const standIn = await standInForTest(edition);
    standIn.machine.disk.makeFolder('/www/wwwroot/a.example.test');
    const accounts = ftpAccountsOf(standIn.machine);
    const id = String(accounts.all.at(-1)!.id + 1);
    for (const one of recordings('ftp', `${edition}/ftp`)) await expectRecordedShape(standIn, one, { id });
    const { password, loginPassword } = accounts.all.at(-1)!;
    expect(loginPassword).toBe(password.replace('$abc', ''));
    expect(loginPassword).not.toBe(password);
  });
});

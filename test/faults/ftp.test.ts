import { expect, test } from 'vitest';

import { ftpAccountsOf } from '../../dev/panel/ftp/accounts';
import type { StandIn } from '../../dev/panel/standIn';
import { testPasswords } from '../../dev/testLogins';
import { ftpCreation, ftpDeletion, ftpPasswordChange, ftpSwitch } from '../../src/state/ftp/changes';
import {
  listAllFtpAccounts,
  listFtpAccounts,
  readFtpLogin,
  type FtpAccount,
} from '../../src/panel/ftp/accounts';
import type { Change } from '../../src/runtime/change';
import { ftpAccountEdit } from '../../src/state/ftp/edits';
import { editsSurviveFaults, openEdit, readsSurviveFaults, writesSurviveFaults } from '../support/faultTable';
import { clientFor } from '../support/panel';
import { runtimeForTest } from '../support/runtimeForTest';
import { standInForTest } from '../support/standInForTest';

const [password, path] = [testPasswords.ftp, '/www/wwwroot/deploy'];

const stored = ({ machine }: StandIn, wanted = 'shop_ftp') =>
  ftpAccountsOf(machine).all.find(({ name }) => name === wanted);

const onAccount =
  (change: (account: FtpAccount) => Change, wanted = 'shop_ftp') =>
  async ({ panel }) =>
    change((await listAllFtpAccounts(panel)).find(({ username }) => username === wanted)!);

writesSurviveFaults([
  {
    name: 'create an FTP account',
    call: 'AddUser',
    change: () => ftpCreation({ username: 'deploy', password, path, note: '' }),
    tookEffect: (on) => !!stored(on, 'deploy'),
  },
  {
    name: 'disable an FTP account',
    call: 'SetStatus',
    change: onAccount((account) => ftpSwitch(account, false)),
    tookEffect: (on) => stored(on)!.status === '0',
  },
  {
    name: 'enable an FTP account',
    call: 'SetStatus',
    change: onAccount((account) => ftpSwitch(account, true), 'old_ftp'),
    tookEffect: (on) => stored(on, 'old_ftp')!.status === '1',
  },
  {
    name: 'change an FTP password',
    call: 'SetUserPassword',
    change: onAccount((account) => ftpPasswordChange(account, password)),
    tookEffect: (on) => stored(on)!.loginPassword === password,
  },
  {
    name: 'delete an FTP account',
    call: 'DeleteUser',
    change: onAccount(ftpDeletion),
    tookEffect: (on) => !stored(on),
  },
]);

const edit = ({ standIn, panel }) => ftpAccountEdit(stored(standIn)!, panel.edition);
const move = {
  edit,
  input: { path },
  meanwhile: { note: 'Theirs' },
  tookEffect: (on) => stored(on)!.path === path,
};

editsSurviveFaults([
  { name: 'move an FTP account on aaPanel', call: 'set_user_home', ...move },
  { name: 'move an FTP account on BaoTa', call: 'SetUser', edition: 'baota-11.7', ...move },
  {
    name: 'change an FTP note',
    call: 'setPs',
    edit,
    input: { note: 'New' },
    meanwhile: { path },
    tookEffect: (on) => stored(on)!.ps === 'New',
  },
]);

test('after an edit that saved only its path, typing the old path back restores it', async () => {
  const standIn = await standInForTest();
  const { changes } = await runtimeForTest([standIn]);
  const panel = clientFor(standIn);
  const oldPath = stored(standIn)!.path;
  const form = await openEdit(edit({ standIn, panel }), panel);

  standIn.faults.on('setPs', 'refuse');
  expect(await changes.start('server-1', form.saving({ path, note: 'New' }))).toMatchObject({
    kind: 'failed',
  });
  expect(stored(standIn)!.path).toBe(path);

  expect(await changes.start('server-1', form.saving({ path: oldPath, note: 'New' }))).toMatchObject({
    kind: 'done',
  });
  expect(stored(standIn)).toMatchObject({ path: oldPath, ps: 'New' });
});

readsSurviveFaults({
  listAllFtpAccounts,
  listFtpAccounts: (panel) => listFtpAccounts(panel, 1),
  readFtpLogin: (panel) => readFtpLogin(panel, 1),
});

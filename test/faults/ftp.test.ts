import { ftpAccountsOf } from '../../dev/panel/ftp/accounts';
import type { StandIn } from '../../dev/panel/standIn';
import { testPasswords } from '../../dev/testLogins';
import { ftpCreation, ftpDeletion, ftpEdit, ftpPasswordChange, ftpSwitch } from '../../src/state/ftp/changes';
import {
  listAllFtpAccounts,
  listFtpAccounts,
  readFtpLogin,
  type FtpAccount,
} from '../../src/panel/ftp/accounts';
import type { Change } from '../../src/runtime/change';
import { readsSurviveFaults, writesSurviveFaults } from '../support/faultTable';

const [password, path] = [testPasswords.ftp, '/www/wwwroot/deploy'];

const stored = ({ machine }: StandIn, wanted = 'shop_ftp') =>
  ftpAccountsOf(machine).all.find(({ name }) => name === wanted);

const onAccount =
  (change: (account: FtpAccount) => Change, wanted = 'shop_ftp') =>
  async ({ panel }) =>
    change((await listAllFtpAccounts(panel)).find(({ username }) => username === wanted)!);

const editing = (fields: object) =>
  onAccount((account) => ftpEdit(account, { ...account, password: '', ...fields }));

const move = { change: editing({ path }), tookEffect: (on: StandIn) => stored(on)!.path === path };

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
  { name: 'move an FTP account on aaPanel', call: 'set_user_home', ...move },
  { name: 'move an FTP account on BaoTa', call: 'SetUser', edition: 'baota-11.7', ...move },
  {
    name: 'change an FTP note',
    call: 'setPs',
    change: editing({ note: 'New' }),
    tookEffect: (on) => stored(on)!.ps === 'New',
  },
  {
    name: 'delete an FTP account',
    call: 'DeleteUser',
    change: onAccount(ftpDeletion),
    tookEffect: (on) => !stored(on),
  },
]);

readsSurviveFaults({
  listAllFtpAccounts,
  listFtpAccounts: (panel) => listFtpAccounts(panel, 1),
  readFtpLogin: (panel) => readFtpLogin(panel, 1),
});

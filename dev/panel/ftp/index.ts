import { table, type Area, type Handler } from '../area';
import type { Call } from '../core/call';
import { failure, success } from '../core/replies';
import { perEdition } from '../editions';
import type { Machine } from '../machine/machine';
import { matchesSearch } from '../tables/search';
import {
  addFtpAccount,
  ftpAccountsOf,
  giveToWww,
  passwordFields,
  refusalOfName,
  refusalOfPassword,
  removeFtpAccount,
  shortPassword,
  type FtpRow,
} from './accounts';

const saved = (machine: Machine, chinese = '修改成功') =>
  success(machine.say('Setup successfully!', chinese));

/** Whatever the call, an id and a name that do not belong together are answered with "Failed to delete". */
const onAccount =
  (nameField: string, handle: (account: FtpRow, call: Call, machine: Machine) => unknown): Handler =>
  (call, machine) => {
    const account = ftpAccountsOf(machine).get(call.need('id'));
    if (account?.name !== call.need(nameField)) return failure(machine.say('Failed to delete', '删除失败'));
    const refusal = nameField === 'username' ? refusalOfName(machine, account.name) : undefined;
    return refusal ?? handle(account, call, machine);
  };

function setPassword(account: FtpRow, call: Call, machine: Machine) {
  const password = call.need('new_password').trim();
  if (password.length < 6) return shortPassword(machine);
  const refusal = refusalOfPassword(machine, password);
  if (refusal) return refusal;
  Object.assign(account, passwordFields(password));
  return saved(machine);
}

const moveOnAapanel = onAccount('ftp_username', (account, call, machine) => {
  const path = call.need('path');
  if (!machine.disk.exists(path)) giveToWww(machine, path);
  if (call.get('migrate') === undefined) return 'Traceback (most recent call last):\n';
  account.path = path;
  return saved(machine);
});

/** The password is stored even when the folder then turns out to be missing. */
const moveOnBaota = onAccount('ftp_username', (account, call, machine) => {
  const path = call.need('path');
  const result = setPassword(account, call, machine);
  if (!result.status) return result;
  if (!machine.disk.exists(path))
    return failure(`EDIT_ERRORCommand 'chown www.www ${path}' returned non-zero exit status 1.`);
  giveToWww(machine, path);
  account.path = path;
  return result;
});

const demoAccounts = [
  { name: 'shop_ftp', folder: 'shop.example.test', ps: 'shop.example.test', pid: 1 },
  { name: 'old_ftp', folder: 'old.example.test', ps: '', status: '0' as const },
  { name: 'docs_deploy', folder: 'docs.example.test', ps: 'Build server' },
  { name: 'shop_photos', folder: 'shop.example.test/uploads', ps: 'Product photos' },
];

export const ftp: Area = {
  routes: {
    '/ftp?action=AddUser'(call, machine) {
      const ps = call.get('ps');
      if (ps === undefined) return failure(machine.say('Failed to add', '添加失败'));
      return addFtpAccount(machine, {
        name: call.need('ftp_username'),
        password: call.need('ftp_password').trim(),
        path: call.need('path'),
        pid: Number(call.get('pid') ?? 0),
        ps,
      });
    },
    '/ftp?action=SetStatus': onAccount('username', (account, call, machine) => {
      account.status = call.need('status') === '0' ? '0' : '1';
      return saved(machine, '操作成功');
    }),
    '/ftp?action=SetUserPassword': onAccount('ftp_username', setPassword),
    '/ftp?action=set_user_home': (call, machine) =>
      machine.isBaota ? undefined : moveOnAapanel(call, machine),
    '/ftp?action=SetUser': (call, machine) => (machine.isBaota ? moveOnBaota(call, machine) : undefined),
    '/ftp?action=DeleteUser': onAccount('username', ({ id }, _call, machine) => {
      removeFtpAccount(machine, id);
      return success(machine.say('Successfully deleted', '删除成功'));
    }),
  },
  answerMs: {
    AddUser: perEdition(2564, 2730, 2470),
    SetStatus: perEdition(118, 200, 113),
    SetUserPassword: perEdition(2921, 3375, 2770),
    set_user_home: 93,
    SetUser: 3176,
    DeleteUser: perEdition(92, 122, 55),
  },
  tables: {
    ftps: table({
      rows: (machine) => ftpAccountsOf(machine).all,
      filter(call, { edition }) {
        const missesNames = edition === 'aapanel-8.10' && call.get('search')?.includes('_');
        return ({ name, ps }) => matchesSearch(call, missesNames ? undefined : name, ps);
      },
      present: (account) => ({ ...account, loginPassword: undefined }),
      answerMs: perEdition(40, 96, 20),
    }),
  },
  seed(machine) {
    machine.disk.write(
      '/www/server/pure-ftpd/etc/pure-ftpd.conf',
      'ChrootEveryone yes\n# Bind 127.0.0.1,21\n',
    );
    for (const { folder, ...account } of demoAccounts) {
      addFtpAccount(machine, {
        ...account,
        password: `StandIn${account.name.replace('_', '')}`,
        path: `/www/wwwroot/${folder}`,
      });
    }
  },
};

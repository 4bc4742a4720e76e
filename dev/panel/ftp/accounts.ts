import { failure, success } from '../core/replies';
import type { Machine } from '../machine/machine';
import { Rows } from '../machine/rows';
import { machineState } from '../machine/state';

export interface FtpRow {
  id: number;
  /** The id of its site, or 0. */
  pid: number;
  name: string;
  /** As listed. The FTP server knows `loginPassword`. */
  password: string;
  loginPassword: string;
  status: '0' | '1';
  ps: string;
  addtime: string;
  path: string;
}

export const ftpAccountsOf = machineState(() => new Rows<FtpRow>());

const guardedFolders = /^\/(www|root|boot|bin|etc|home|dev|sbin|var|usr|tmp|www\/server)?\/?$/;

/** The password passes through a root shell, to which `$abc` is a variable that is not set. */
export const passwordFields = (password: string) => ({
  password,
  loginPassword: password.replace(/\$\w+/g, ''),
});

export const shortPassword = (machine: Machine) =>
  failure(machine.say('Password must be at least [6] characters', 'FTP密码长度不能少于6位!'));

export const refusalOfPassword = ({ release }: Machine, password: string) =>
  release === 'baota-11.8' && !/^[a-z\d]{6,20}$/i.test(password)
    ? failure('FTP密码必须为6-20位的字母和数字组合！不能包含特殊字符！')
    : undefined;

export const refusalOfName = ({ release }: Machine, name: string) =>
  release === 'baota-11.8' && name.length > 20
    ? failure('FTP用户名必须为3-20位的字母、数字或下划线组合！不能包含特殊字符！')
    : undefined;

export const giveToWww = (machine: Machine, path: string) =>
  machine.disk.makeFolder(path, { owner: 'www', group: 'www' });

type NewAccount = Pick<FtpRow, 'name' | 'password' | 'path'> & Partial<Pick<FtpRow, 'ps' | 'pid' | 'status'>>;

function refusalToAdd(machine: Machine, { name, password, path }: NewAccount) {
  const illegal = (english: string, chinese: string) => ({
    ...failure(machine.say(english, chinese)),
    code: 501,
  });
  if (!machine.services['pure-ftpd'].installed) {
    return failure(
      machine.say(
        'Please install the Pure-FTPd service in the software store first.',
        '请先到软件商店安装Pure-FTPd服务',
      ),
    );
  }
  if (/\W/.test(name))
    return illegal(
      'Username is illegal, special characters are NOT allowed!',
      '用户名不合法,不能带有特殊符号!',
    );
  if (name.length < 3)
    return illegal('Username is illegal, cannot be less than 3 characters!', '用户名不合法,不能少于3个字符!');
  if (guardedFolders.test(path))
    return illegal(
      'System critical directory cannot be used as FTP directory!',
      '不能以系统关键目录作为FTP目录!',
    );
  if (ftpAccountsOf(machine).all.some((account) => account.name === name))
    return failure(machine.say(`User [${name}] exists!`, `用户[${name}]已存在!`));
  return password.length < 6 ? shortPassword(machine) : null;
}

/** Returns the panel's answer. */
export function addFtpAccount(machine: Machine, account: NewAccount) {
  const refusal = refusalToAdd(machine, account);
  if (refusal) return refusal;

  const { name, password, ps, pid = 0, status = '1' } = account;
  const path = machine.isBaota ? account.path : account.path.replaceAll(' ', '');
  if (machine.disk.stat(path)?.kind !== 'file') giveToWww(machine, path);
  const lateRefusal = refusalOfPassword(machine, password);
  if (lateRefusal) return lateRefusal;
  ftpAccountsOf(machine).add({
    pid,
    name,
    ...passwordFields(password),
    status,
    ps: ps || machine.say('Edit notes', '填写备注'),
    addtime: machine.localTime(),
    path,
  });
  return success(machine.say('Setup successfully!', '添加成功'));
}

/** Its folder stays. */
export const removeFtpAccount = (machine: Machine, id: number) => ftpAccountsOf(machine).remove(id);

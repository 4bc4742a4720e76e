import type { Handler } from '../area';
import { failure, success } from '../core/replies';
import type { Machine } from '../machine/machine';
import { siteOf } from './state';
import { configPath, editVhost } from './vhost';

const MARKER = '#error_page 404/404.html;';

const passwordPath = (name: string) => `/www/server/pass/${name}.pass`;

const saved = (machine: Machine) => success(machine.say('Setup successfully!', '设置成功'));
const unlocked = (text: string) => text.replace(/\n\s*#AUTH_START[^]{1,200}#AUTH_END/, '');

export const passwordRoutes: Record<string, Handler> = {
  '/site?action=GetHasPwd': (call, machine) =>
    machine.disk.readText(configPath(siteOf(call, machine).name))?.includes('#AUTH_START') ?? false,

  '/site?action=SetHasPwd'(call, machine) {
    const { name } = siteOf(call, machine);
    const [username, password] = [call.need('username'), call.need('password')];
    if (username.trim().length < 3 || password.trim().length < 3) {
      return failure(
        machine.say('Username or password cannot be less than 3 digits!', '用户名或密码不能小于3位！'),
      );
    }
    if (machine.isBaota && password.length > 8) return failure('密码不能大于8位，超过8位的部分无法验证！');

    const file = passwordPath(name);
    const lines = [MARKER, '#AUTH_START', 'auth_basic "Authorization";', `auth_basic_user_file ${file};`];
    editVhost(machine, name, (text) =>
      unlocked(text).replace(MARKER, [...lines, '#AUTH_END'].join('\n    ')),
    );
    // A real panel stores a hash.
    machine.disk.write(file, `${username}:{PLAIN}${password}`);
    return saved(machine);
  },

  '/site?action=CloseHasPwd'(call, machine) {
    editVhost(machine, siteOf(call, machine).name, unlocked);
    return saved(machine);
  },
};

import { createHash } from 'node:crypto';

import type { Handler } from '../area';
import { failure, success } from '../core/replies';
import type { Machine } from '../machine/machine';
import { lockApache, unlockApache, withoutPassword } from './apache';
import { siteOf } from './state';
import { editVhost } from './vhost';

const MARKER = '#error_page 404/404.html;';

const passwordPath = (name: string) => `/www/server/pass/${name}.pass`;

const saved = (machine: Machine) => success(machine.say('Setup successfully!', '设置成功'));

export const passwordRoutes: Record<string, Handler> = {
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
      withoutPassword(text).replace(MARKER, [...lines, '#AUTH_END'].join('\n    ')),
    );
    lockApache(machine, name, file, username);
    // A real panel uses crypt or bcrypt.
    machine.disk.write(file, `${username}:{SHA}${createHash('sha1').update(password).digest('base64')}`);
    return saved(machine);
  },

  '/site?action=CloseHasPwd'(call, machine) {
    const { name } = siteOf(call, machine);
    editVhost(machine, name, withoutPassword);
    unlockApache(machine, name);
    return saved(machine);
  },
};

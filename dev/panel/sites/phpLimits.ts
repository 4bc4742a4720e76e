import type { Handler } from '../area';
import type { Call } from '../core/call';
import { failure, success } from '../core/replies';

const names = [
  'max_execution_time',
  'max_input_time',
  'memory_limit',
  'post_max_size',
  'upload_max_filesize',
];

const iniPath = (call: Call) => `/www/server/php/${call.need('version')}/etc/php.ini`;

export const phpLimitRoutes: Record<string, Handler> = {
  '/config?action=GetPHPConf'(call, machine) {
    const ini = machine.disk.readText(iniPath(call));
    if (!ini) return failure('Error reading PHP configuration file, please try to reinstall this PHP!');
    return names.flatMap((name) => {
      // The panel's pattern has no minus sign, so of ` -1` it keeps only the space.
      const value = new RegExp(`${name}\\s*=\\s*([\\w ]+)`).exec(ini)?.[1];
      return value ? { name, type: 2, value } : [];
    });
  },

  '/config?action=SetPHPConf'(call, machine) {
    const set = (ini: string, name: string) =>
      ini.replace(new RegExp(`${name}\\s*=.*`), () => `${name} = ${call.need(name)}`);
    const ini = machine.disk.readText(iniPath(call));
    if (ini) machine.disk.write(iniPath(call), names.filter((name) => call.get(name)).reduce(set, ini));
    return success(machine.say('Setup successfully!', '设置成功'));
  },
};

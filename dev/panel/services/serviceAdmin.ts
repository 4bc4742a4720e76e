import type { Handler } from '../area';
import { failure, plainSuccess, success } from '../core/replies';
import type { Machine } from '../machine/machine';
import type { Service } from '../machine/services';
import { startService } from './configs';

/** What aaPanel 8.29's watchdog starts again, unless `/v2` stopped it. The real one takes 6 s. */
const WATCHED = ['nginx', 'mysqld'];

/** What `nginx -t` prints while `services.nginx.brokenConfig` is set, marked up as the panels quote it. */
function nginxTestOutput(machine: Machine): string {
  const time = machine.now().toFormat('yyyy/MM/dd HH:mm:ss');
  return (
    `<br><a style='color:red;'>${time} [emerg] 8103#8103: unknown directive "oops" in /www/server/panel/vhost/nginx/broken.conf:1` +
    '<br>nginx: configuration file /www/server/nginx/conf/nginx.conf test failed<br></a>'
  );
}

function failedStart(name: string, machine: Machine) {
  if (!name.startsWith('php-fpm'))
    return failure(machine.say(`${name} service failed to start`, `${name}服务启动失败`));
  const time = machine.now().toFormat('dd-MMM-yyyy HH:mm:ss');
  return failure(
    `<p>${machine.say('failed to activate:', '启动失败：')} <p>[${time}] ERROR: FPM initialization failed<br>`,
  );
}

/** Nothing happens, and all but aaPanel's stop call that a success. */
function unknownService(name: string, type: string, machine: Machine) {
  if (name === 'apache') {
    return success(
      machine.say(
        'Execution failed, check if Apache installed',
        'apache启动文件丢失，请尝试重装apache后再试！',
      ),
    );
  }
  return type === 'stop' && !machine.isBaota ? failure('Service stop failed!') : plainSuccess(machine);
}

export const serviceAdmin: Handler = (call, machine) => {
  const name = call.need('name') === 'webserver' ? 'nginx' : call.need('name');
  const type = call.need('type');
  const services: Record<string, Service> = machine.services;
  const service = services[name];
  if (!service?.installed) return unknownService(name, type, machine);
  if (name === 'nginx' && service.brokenConfig) {
    return failure(
      `${machine.say('Nginx rule configuration error', 'Nginx配置规则错误')}: ${nginxTestOutput(machine)}`,
    );
  }

  const starts = type === 'start' || type === 'restart';
  // The panel kills a running nginx before it starts one.
  if (type === 'stop' || type === 'restart' || (starts && name === 'nginx')) service.running = false;
  if (starts && !service.running && !startService(machine, name, service)) return failedStart(name, machine);
  if (type === 'stop' && machine.release === 'aapanel-8.29' && !call.isV2)
    service.running = WATCHED.includes(name);
  return plainSuccess(machine);
};

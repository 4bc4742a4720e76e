import type { Handler } from '../area';
import { envelope } from '../core/replies';
import type { Service } from '../machine/services';

/** `s_version` is the name that `ServiceAdmin` takes. The panel recognises no name for PHP. */
const SOFTWARE: Record<string, { name: string; title: string; s_version: string }> = {
  nginx: { name: 'nginx', title: 'Nginx', s_version: 'nginx' },
  apache: { name: 'apache', title: 'Apache', s_version: 'httpd' },
  mysql: { name: 'mysql', title: 'MySQL', s_version: 'mysqld' },
  'pure-ftpd': { name: 'pureftpd', title: 'Pure-FTPd', s_version: 'pure-ftpd' },
  redis: { name: 'redis', title: 'Redis', s_version: 'redis' },
};

export const softStatus: Handler = (call, machine) => {
  const name = call.need('name');
  const software = SOFTWARE[name];
  const services: Record<string, Service> = machine.services;
  const service = software && services[software.s_version];
  const installed = service?.installed ?? false;
  return envelope(machine, {
    status: installed,
    s_status: service?.running ?? false,
    msg: '',
    version: service?.installed ? service.version : '',
    ...(software ?? { name, title: name, s_version: name }),
    admin: false,
    setup: installed,
  });
};

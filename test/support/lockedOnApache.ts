import { lockApache, virtualHost } from '../../dev/panel/sites/apache';
import { siteNamed } from '../../dev/panel/sites/state';
import { configPath, editVhost } from '../../dev/panel/sites/vhost';

/** Makes the stand-in say that it runs Apache, and gives a site a password as the panel would. */
export function lockedOnApache(machine, name: string) {
  const file = `/www/server/pass/${name}.pass`;
  machine.disk.write('/www/server/apache/bin/apachectl', '');
  machine.disk.write(
    '/www/server/apache/logs/httpd.pid',
    `${machine.processes.spawn({ name: 'httpd' }).pid}`,
  );
  machine.disk.write(configPath(name, 'apache'), virtualHost(siteNamed(machine, name), name, 80));
  lockApache(machine, name, file, 'client');
  editVhost(machine, name, (text) =>
    text.replace('#SSL-END', `#AUTH_START\nauth_basic_user_file ${file};\n#AUTH_END\n$&`),
  );
}

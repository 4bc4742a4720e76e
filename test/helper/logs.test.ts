import { mkdirSync } from 'node:fs';
import { expect, test } from 'vitest';

import { readAccessFormat, readProxySetup } from '../../src/panel/logs/accessFormat';
import { realServer } from '../support/realServer';

const VHOSTS = '/www/server/panel/vhost';

const variableOf = async (panel, name) => (await readProxySetup(panel, name))?.variable;

test("nginx's formats and real_ip are found for each site, through includes and past comments", async () => {
  const { panel, disk, path } = await realServer();
  for (const folder of ['/www/server/nginx/conf', `${VHOSTS}/nginx`])
    mkdirSync(path(folder), { recursive: true });
  const configs = {
    plain:
      '#set_real_ip_from 0.0.0.0/0;\n location ~ "\\.(js){1,2}$" { access_log /dev/null; } access_log /a.log;',
    node_app: 'access_log syslog:server=unix:/s total; access_log /b.log led;',
    cdn: 'include cdn.conf; access_log /c.log;',
    header: 'access_log "/d e.log" header;',
  };
  for (const [name, body] of Object.entries(configs))
    disk.write(`${VHOSTS}/nginx/${name}.conf`, `server\n{ ${body} }`);
  disk.write('/www/server/nginx/conf/cdn.conf', 'set_real_ip_from 192.0.2.0/24; include cdn.conf;');
  disk.write(
    '/www/server/nginx/conf/nginx.conf',
    `http {
      log_format led escape=json '$host '  # it's in two parts
        "$remote_addr \\"$request\\"";
      log_format header $http_cf_connecting_ip;
      include ../../panel/vhost/nginx/*.conf;
    }`,
  );
  const fromHeader = () =>
    Promise.all(['plain', 'app', 'cdn', 'header'].map((name) => variableOf(panel, name)));

  expect(await readAccessFormat(panel, 'app')).toBe('$host $remote_addr "$request"');
  expect(await fromHeader()).toEqual([undefined, undefined, '$remote_addr', '$http_cf_connecting_ip']);
  disk.write(
    `${VHOSTS}/nginx/real_cdn_ip.conf`,
    'set_real_ip_from 0.0.0.0/0;\nreal_ip_header X-Forwarded-For;',
  );
  expect(await variableOf(panel, 'plain')).toBe('$remote_addr');
});

test("Apache's formats and mod_remoteip are found", async () => {
  const { panel, disk, path } = await realServer();
  mkdirSync(path('/www/server/apache'));
  const vhost = (line: string) =>
    `<VirtualHost *:80>\n ${line}\n CustomLog "/a-access_log" combined\n</VirtualHost>`;
  disk.write(`${VHOSTS}/apache/plain.conf`, vhost('#RemoteIPHeader X-Real-IP'));
  disk.write(`${VHOSTS}/apache/cdn.conf`, vhost('RemoteIPHeader X-Real-IP'));
  disk.write(
    '/www/server/apache/conf/httpd.conf',
    'LogFormat "%{X-Forwarded-For}i %h %t \\"%r\\" %>s" combined\n\nIncludeOptional ../panel/vhost/apache/*.conf\n',
  );
  expect(await readAccessFormat(panel, 'plain')).toBe('%{X-Forwarded-For}i %h %t "%r" %>s');
  expect([await variableOf(panel, 'plain'), await variableOf(panel, 'cdn')]).toEqual([
    undefined,
    '%{REMOTE_ADDR}',
  ]);
});

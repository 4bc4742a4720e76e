import { failure } from '../core/replies';
import type { Machine } from '../machine/machine';

export const TEMPLATE_FOLDER = '/www/server/panel/rewrite/nginx';
export const configPath = (name: string) => `/www/server/panel/vhost/nginx/${name}.conf`;
export const rewritePath = (name: string) => `/www/server/panel/vhost/rewrite/${name}.conf`;

/** As on a real panel, these settings live in the site's nginx file and nowhere else. */
const settings = { php: /(?<=enable-php-)\w{2,5}(?=\.conf)/, index: /(?<=\sindex ).+(?=;)/ };
type Setting = keyof typeof settings;

export function writeVhost(
  machine: Machine,
  site: { name: string; path: string; php: string; port: number },
) {
  const lines = [
    `listen ${site.port};`,
    `server_name ${site.name};`,
    'index index.php index.html index.htm default.php default.htm default.html;',
    `root ${site.path};`,
    `include enable-php-${site.php}.conf;`,
    `include ${rewritePath(site.name)};`,
    `access_log /www/wwwlogs/${site.name}.log;`,
    `error_log /www/wwwlogs/${site.name}.error.log;`,
  ];
  machine.disk.write(configPath(site.name), `server\n{\n${lines.map((line) => `    ${line}\n`).join('')}}\n`);
  machine.disk.write(rewritePath(site.name), '');
}

export const readSetting = (machine: Machine, name: string, setting: Setting) =>
  machine.disk.readText(configPath(name))?.match(settings[setting])?.[0];

export function writeSetting(machine: Machine, name: string, setting: Setting, value: string) {
  const changed = machine.disk.readText(configPath(name))?.replace(settings[setting], () => value);
  if (changed) machine.disk.write(configPath(name), changed);
}

/** The refusal of a call that tests nginx's configuration. */
export const configError = (heading: string, error: string) =>
  failure(
    `ERROR: ${heading}<br><a style="color:red;">[emerg] ${error}<br>` +
      'nginx: configuration file /www/server/nginx/conf/nginx.conf test failed<br></a>',
  );

export const refusalIfBroken = (machine: Machine) =>
  machine.services.nginx.brokenConfig &&
  configError(
    machine.say(
      'An error was detected in the configuration file. Please solve it before proceeding',
      '检测到配置文件有错误,请先排除后再操作',
    ),
    'unknown directive "index.php"',
  );

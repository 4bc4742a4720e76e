import { createHash } from 'node:crypto';

import { failure } from '../core/replies';
import type { Machine } from '../machine/machine';
import { testNginx } from '../webServer/nginxTest';

const VHOSTS = '/www/server/panel/vhost';
export const TEMPLATE_FOLDER = '/www/server/panel/rewrite/nginx';
export const configPath = (name: string, server = 'nginx') => `${VHOSTS}/${server}/${name}.conf`;
export const rewritePath = (name: string) => `${VHOSTS}/rewrite/${name}.conf`;

export type RuleKind = 'proxy' | 'redirect';
export const ruleFolder = (kind: RuleKind, name: string, server = 'nginx') =>
  `${VHOSTS}/${server}/${kind}/${name}`;
export const rulePath = (kind: RuleKind, name: string, ruleName: string, server?: string) =>
  `${ruleFolder(kind, name, server)}/${createHash('md5').update(ruleName).digest('hex')}_${name}.conf`;

/** As on a real panel, these settings live in the site's nginx file and nowhere else. */
const settings = {
  php: /(?<=enable-php-)\w{2,5}(?=\.conf)/,
  index: /(?<=\sindex ).+(?=;)/,
  root: /(?<=\sroot ).+(?=;)/,
};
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
    '#SSL-START',
    '#error_page 404/404.html;',
    '#SSL-END',
    `include enable-php-${site.php}.conf;`,
    `include ${rewritePath(site.name)};`,
    'location ~ \\.well-known{ allow all; }',
    `access_log /www/wwwlogs/${site.name}.log;`,
    `error_log /www/wwwlogs/${site.name}.error.log;`,
  ];
  machine.disk.write(configPath(site.name), `server\n{\n${lines.map((line) => `    ${line}\n`).join('')}}\n`);
  machine.disk.write(rewritePath(site.name), '');
}

/** The panel changes a site by replacing text in its file, and says nothing if there is none. */
export function editVhost({ disk }: Machine, name: string, edit: (text: string) => string, server?: string) {
  const text = disk.readText(configPath(name, server));
  if (text) disk.write(configPath(name, server), edit(text));
}

export const readSetting = (machine: Machine, name: string, setting: Setting) =>
  machine.disk.readText(configPath(name))?.match(settings[setting])?.[0];

export const writeSetting = (machine: Machine, name: string, setting: Setting, value: string) =>
  editVhost(machine, name, (text) => text.replace(settings[setting], () => value));

export const servedPath = (machine: Machine, name: string) => readSetting(machine, name, 'root') ?? '';

/** The refusal of a call that tests nginx's configuration. */
export const configError = (heading: string, error: string) =>
  failure(
    `ERROR: ${heading}<br><a style="color:red;">[emerg] ${error}<br>` +
      'nginx: configuration file /www/server/nginx/conf/nginx.conf test failed<br></a>',
  );

export function refusalIfBroken(machine: Machine) {
  const fault = testNginx(machine);
  const heading = machine.say(
    'An error was detected in the configuration file. Please solve it before proceeding',
    '检测到配置文件有错误,请先排除后再操作',
  );
  return fault && configError(heading, `${fault.reason} in ${fault.file}:${fault.line}`);
}

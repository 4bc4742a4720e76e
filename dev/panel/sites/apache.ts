import type { Machine } from '../machine/machine';
import type { Redirect, Site } from './state';
import { configPath, editVhost, type RuleKind, ruleFolder, rulePath } from './vhost';

// The panel's edits of a site's Apache file, faults included. Only a test gives a site that file.

const editApache = (machine: Machine, name: string, edit: (text: string) => string) =>
  editVhost(machine, name, edit, 'apache');

/** Each one comes from this template, whatever the site's settings are by then. */
export const virtualHost = ({ name, path }: Pick<Site, 'name' | 'path'>, domain: string, port: number) =>
  `<VirtualHost *:${port}>
    DocumentRoot "${path}"
    ServerName ${name}.${port}
    ServerAlias ${domain}
    ErrorLog "/www/wwwlogs/${name}-error_log"
    CustomLog "/www/wwwlogs/${name}-access_log" combined

    #DENY FILES
    <Files ~ (\\.user.ini|\\.htaccess|\\.env)$>
        Order allow,deny
        Deny from all
    </Files>
    <FilesMatch \\.php$>
        SetHandler "proxy:unix:/tmp/php-cgi-82.sock|fcgi://localhost"
    </FilesMatch>
    <Directory "${path}">
        SetOutputFilter DEFLATE
        Options FollowSymLinks
        AllowOverride All
        Require all granted
        DirectoryIndex index.php index.html
    </Directory>
</VirtualHost>`;

const fromHostOn = (port: number) => new RegExp(`\\n*<VirtualHost \\*:${port}>[^]*</VirtualHost>`);

export const bindInApache = (machine: Machine, site: Site, domain: string, port: number) =>
  editApache(machine, site.name, (text) =>
    fromHostOn(port).test(text)
      ? text.replace(fromHostOn(port), (hosts) => hosts.replace(/ServerAlias .*/, `$& ${domain}`))
      : `${text}\n\n${virtualHost(site, domain, port)}`,
  );

export const unbindInApache = (machine: Machine, name: string, domain: string, port: number) =>
  editApache(machine, name, (text) =>
    text.replace(fromHostOn(port), (hosts) =>
      /ServerAlias (.*)/.exec(hosts)?.[1]?.includes(' ')
        ? hosts.replaceAll(` ${domain}\n`, '\n').replaceAll(` ${domain} `, ' ')
        : '',
    ),
  );

export const withoutPassword = (text: string) => text.replace(/\n\s*#AUTH_START[^]{1,200}#AUTH_END/g, '');

export const unlockApache = (machine: Machine, name: string) =>
  editApache(machine, name, (text) =>
    withoutPassword(text).replaceAll(' #Require all granted', ' Require all granted'),
  );

export function lockApache(machine: Machine, name: string, file: string, username: string) {
  const login = ['AuthType basic', 'AuthName "Authorization "', `AuthUserFile ${file}`];
  const lines = ['#AUTH_START', ...login, `Require user ${username}`, '#AUTH_END', 'SetOutputFilter'];
  unlockApache(machine, name);
  editApache(machine, name, (text) =>
    text
      .replaceAll('SetOutputFilter', lines.join('\n        '))
      .replaceAll(' Require all granted', ' #Require all granted'),
  );
}

const comments = { redirect: '#referenced redirect rule', proxy: '#Referenced reverse proxy rule' };

export function addApacheRule(
  machine: Machine,
  kind: RuleKind,
  name: string,
  ruleName: string,
  rule: string,
) {
  if (!machine.disk.exists(configPath(name, 'apache'))) return;
  const include = `\n\t${comments[kind]}\n\tIncludeOptional ${ruleFolder(kind, name, 'apache')}/*.conf`;
  editApache(machine, name, (text) =>
    text.includes(`/${kind}/`) ? text : text.replaceAll('combined', `combined${include}`),
  );
  machine.disk.write(rulePath(kind, name, ruleName, 'apache'), rule);
}

export function removeApacheRule(machine: Machine, kind: RuleKind, name: string, ruleName: string) {
  if (!machine.disk.exists(configPath(name, 'apache'))) return;
  machine.disk.remove(rulePath(kind, name, ruleName, 'apache'));
  if (machine.disk.list(ruleFolder(kind, name, 'apache')).length > 0) return;
  const include = new RegExp(`${comments[kind]}\\n\\s+IncludeOptional[\\s\\w/.*]+`, 'g');
  editApache(machine, name, (text) => text.replace(include, ''));
}

export function apacheRedirect({ redirectdomain, redirectpath, redirecttype, tourl, holdpath }: Redirect) {
  const rule = `RewriteRule ^${redirectpath}(.*) ${tourl}${holdpath ? '$1' : ''} [L,R=${redirecttype}]\n`;
  const rules = redirectdomain.map((source) => `RewriteCond %{HTTP_HOST} ^${source} [NC]\n${rule}`);
  return `RewriteEngine on\n${rules.join('') || rule}`;
}

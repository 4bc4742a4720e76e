import { posix } from 'node:path';

import { type ActedJob, JobError } from '../helper/job';
import type { Machine } from '../machine/machine';
import { phpVersions } from '../machine/services';
import { testNginx } from '../webServer/nginxTest';
import { isListening } from './nodeProjects';
import { redirectFor } from './redirects';
import { domainsOfSite, proxiesOfSite, type Site, siteNamed } from './state';
import { configPath, readSetting, servedPath } from './vhost';

const CHECK_MS = 60;
const MOST_REDIRECTS = 10;

const reasons: Record<number, string> = {
  200: 'OK',
  301: 'Moved Permanently',
  401: 'Unauthorized',
  403: 'Forbidden',
  404: 'Not Found',
  500: 'Internal Server Error',
  502: 'Bad Gateway',
};

function reply(status: number, logged = '', redirectHost: string | null = null) {
  return { answer: { status, reason: reasons[status], ms: 40, redirectHost, ending: '' }, logged };
}

function isOpenToWww({ disk }: Machine, path: string) {
  const entry = disk.stat(path);
  if (!entry) return false;
  const shift = entry.owner === 'www' ? 6 : entry.group === 'www' ? 3 : 0;
  return Boolean((entry.mode >> shift) & (entry.kind === 'folder' ? 1 : 4));
}

/** No PHP runs here. A line that starts with `throw` stands for a fatal error. */
function runPhp(machine: Machine, site: Site, script: string) {
  const version = phpVersions.find((known) => known === readSetting(machine, site.name, 'php'));
  if (!version) return reply(200);
  if (!machine.services[`php-fpm-${version}`].running) return reply(502);

  const lines = machine.disk.readText(script)?.split('\n') ?? [];
  const index = lines.findIndex((line) => line.startsWith('throw '));
  const [, kind, message] = /new (\w+)\('(.*)'\)/.exec(lines[index] ?? '') ?? [];
  if (kind) {
    const error = `PHP Fatal error:  Uncaught ${kind}: ${message} in ${script}:${index + 1}`;
    return reply(500, `FastCGI sent in stderr: "PHP message: ${error}\nStack trace:\n#0 {main}"\n`);
  }
  const hasDatabase = machine.rows('databases').some((row) => 'pid' in row && row.pid === site.id);
  return reply(hasDatabase && !machine.services.mysqld.running ? 500 : 200);
}

function serveFiles(machine: Machine, site: Site) {
  const root = servedPath(machine, site.name);
  if (!machine.disk.exists(root)) return { ...reply(404), pathFault: { kind: 'missing', path: root } };
  const document = readSetting(machine, site.name, 'index')
    ?.split(' ')
    .map((name) => posix.join(root, name))
    .find((path) => machine.disk.exists(path));
  const closed = [site.path, root, document].find((path) => path && !isOpenToWww(machine, path));
  if (closed) return { ...reply(403), pathFault: { kind: 'denied', path: closed } };
  if (!document) return { ...reply(403), pathFault: { kind: 'noDocument', path: root } };
  return document.endsWith('.php') ? runPhp(machine, site, document) : reply(200);
}

function visit(machine: Machine, site: Site) {
  if (!machine.services.nginx.running) return { answer: { failure: 'refused' } };
  if (site.status === '0') return reply(200);

  const hosts = domainsOfSite(machine, site.id).map(({ name }) => name);
  let url = redirectFor(machine, site, new URL(`http://${hosts[0]}/`));
  for (let hops = 1; url; url = redirectFor(machine, site, url), hops += 1) {
    if (!hosts.includes(url.hostname)) return reply(301, '', url.hostname);
    if (hops === MOST_REDIRECTS) return { answer: { failure: 'loop' } };
  }

  if (machine.disk.readText(configPath(site.name))?.includes('auth_basic_user_file')) return reply(401);
  const proxy = proxiesOfSite(machine, site.name).find(({ proxydir }) => proxydir === '/');
  if (!proxy) return serveFiles(machine, site);
  if (isListening(machine, Number(new URL(proxy.proxysite).port || 80))) return reply(200);
  const refusal = 'connect() failed (111: Connection refused) while connecting to upstream';
  return reply(502, `${refusal}, upstream: "${proxy.proxysite}/"\n`);
}

export async function checkSite({ config }: { config: string }, machine: Machine, job: ActedJob) {
  await job.step('checking', CHECK_MS);
  const site = siteNamed(machine, posix.basename(config, '.conf'));
  if (!site || !machine.disk.exists(config)) throw new JobError('notFound', { path: config });
  return { logged: '', pathFault: null, ...visit(machine, site), fault: testNginx(machine) };
}

import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished } from 'vitest';

import { shellOf } from '../../dev/panel/helper/shell';
import { reloadWebServer } from '../../src/panel/webServer/config';
import { watchedJob } from './panel';
import { realServer } from './realServer';
import { listedSite, SHOP } from './sites';
import { startApache, startNginx, startPhp } from './webStack';

export const webServers = { nginx: startNginx, Apache: startApache };

/** nginx's old workers go on answering for 100 ms after a reload. */
const OLD_WORKERS_MS = 200;

/** The stand-in panel edits the config of a real web server, which the real helper tests and reloads. */
export async function servedSite(kind: string, directives = '', name = SHOP) {
  const server = await realServer();
  const { disk, root, standIn } = server;
  const [web, php] = await Promise.all([webServers[kind](server), startPhp(server)]);

  // The app and the stand-in use the usual paths in a config's text too, so the test's folder is put back in.
  const withRoot = (config: string) =>
    config
      .replace(/(?<=[ =]\\?"?)(?=\/www\/)/g, root)
      .replace(/unix:\/(tmp|run)\/php/g, `unix:${root}/run/php`);
  const shell = shellOf(standIn.machine);
  const { run } = shell.program;
  shell.program = {
    run: ({ request: sent, ...command }, ...rest) =>
      run({ ...command, request: sent && JSON.parse(withRoot(JSON.stringify(sent))) }, ...rest),
  };

  /** As a real panel does after each of its edits. */
  async function reload() {
    for (const { path, entry } of disk.walk('/www/server/panel/vhost')) {
      const config = entry.kind === 'file' && path.includes(name) && disk.readText(path);
      if (config && config !== withRoot(config)) disk.write(path, withRoot(config));
    }
    await reloadWebServer(server.panel, watchedJob()).catch(() => undefined);
    if (kind === 'nginx') await sleep(OLD_WORKERS_MS);
  }
  const panel = {
    ...server.panel,
    read: async (...call) =>
      JSON.parse(JSON.stringify(await server.panel.read(...call)).replaceAll(root, '')),
    write: (...call) => server.panel.write(...call).finally(reload),
  };

  async function visit(
    path: string,
    { host = name, port = web.port, auth = undefined, body = undefined } = {},
  ) {
    const options = { port, path, auth, headers: { host }, method: body ? 'POST' : 'GET', agent: false };
    const sent = request({ ...options, host: '127.0.0.1' }).on('error', () => undefined);
    const [reply] = await once(sent.end(body), 'response');
    return { status: reply.statusCode, location: reply.headers.location, body: await text(reply) };
  }

  /** Of the page's text, or else where it redirects to, or else its status. */
  const expectPage = (path: string, options?) =>
    expect.poll(
      async () => {
        const { status, location, body } = await visit(path, options);
        return status === 200 ? body : (location ?? status);
      },
      { timeout: 5000 },
    );

  await web.addSite(name, withRoot(directives));
  return {
    ...server,
    panel,
    web,
    php,
    reload,
    visit,
    expectPage,
    site: await listedSite(server.panel, name),
  };
}

/** A program for a proxy to lead to, which answers with the path that it was asked for. Gives its port. */
export async function startTarget() {
  const target = createServer(({ url }, reply) => reply.end(`Target ${url}`)).listen(0, '127.0.0.1');
  await once(target, 'listening');
  onTestFinished(() => void target.close().closeAllConnections());
  return target.address().port as number;
}

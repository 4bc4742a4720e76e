import { msg } from '../../locales';
import { FieldError, nullIfAbsent } from '../client/errors';
import type { Panel } from '../client/panel';
import { readSystemFile } from '../system/systemFile';

/** In the kernel's table, ports are in hex and the state `0A` is "listening". */
const listeningPort = /:([\dA-F]{4}) 0+:0000 0A /g;

/** nginx's test passes with a port that another program holds, and nginx then cannot reload or start. */
export async function refuseBusyPorts(panel: Panel, ports: number[]) {
  if (ports.length === 0) return;
  const tables = await Promise.all(
    ['tcp', 'tcp6'].map((name) => readSystemFile(panel, `/proc/net/${name}`).catch(nullIfAbsent)),
  );
  const busy = [...tables.join('\n').matchAll(listeningPort)].map(([, hex = '']) => parseInt(hex, 16));
  const port = ports.find((wanted) => busy.includes(wanted));
  if (port) throw new FieldError('domains', msg('sites.domains.portBusy', { port }));
}

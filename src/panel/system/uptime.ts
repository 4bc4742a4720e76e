import type { Panel } from '../client/panel';
import { readSystemFile } from './systemFile';

/** By the phone's clock, so that uptime counts on from one read. The status call has only rounded text. */
export async function readBootTime(panel: Panel) {
  const uptimeSec = parseFloat((await readSystemFile(panel, '/proc/uptime')) ?? '');
  return Number.isFinite(uptimeSec) ? Date.now() - uptimeSec * 1000 : null;
}

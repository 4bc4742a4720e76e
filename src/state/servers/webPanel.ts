import { readEntrance } from '../../panel/servers/entrance';
import type { Runtime } from '../../runtime/runtime';
import { readSecret, secretRef } from '../../storage/secrets';

/** The address of a server's login page. It is never signed, since a signature is as good as the key. */
export async function webPanelUrl({ services, connections }: Runtime, serverId: string) {
  const { baseUrl } = connections.serverOf(serverId);
  const pasted = await readSecret(services.keyStore, secretRef(serverId, 'entrance'));
  if (pasted || !connections.canWrite(serverId)) return baseUrl + (pasted ?? '');
  return baseUrl + (await readEntrance(connections.panelOf(serverId)).catch(() => ''));
}

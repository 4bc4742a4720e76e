import { z } from 'zod';

import { parseNetwork } from '../../utils/addresses';
import type { Panel } from '../client/panel';
import { defineJob, helperRead } from '../helper';
import { coversPort } from './portSpans';

const protectedJob = defineJob({
  name: 'firewall.protected',
  result: z.object({
    whitelist: z.array(z.string()),
    addresses: z.array(z.string()),
    panelPort: z.number(),
    sshPorts: z.array(z.number()),
  }),
});

/** What must stay reachable. The saved URL counts too, since a proxy or a port forward can lead to the panel. */
export async function readProtected(panel: Panel) {
  const { whitelist, addresses, panelPort, sshPorts } = await helperRead(panel, protectedJob, {});
  const [, scheme, host = '', port] = /^(\w+):\/\/(.+?)(?::(\d+))?$/.exec(panel.baseUrl) ?? [];
  return {
    whitelist: whitelist.map((entry) => parseNetwork(entry.trim()) ?? entry),
    ownAddresses: [...addresses, host],
    panelPorts: [panelPort, Number(port ?? (scheme === 'https' ? 443 : 80))],
    sshPorts,
  };
}

export type Protected = Awaited<ReturnType<typeof readProtected>>;

/** The way in that removing this rule would close. */
export function protectionOf(
  { ports, protocol }: { ports: string; protocol: string },
  { panelPorts, sshPorts }: Pick<Protected, 'panelPorts' | 'sshPorts'>,
) {
  const isCovered = (port: number) => protocol !== 'udp' && coversPort(ports, port);
  if (sshPorts.some(isCovered)) return 'ssh';
  return panelPorts.some(isCovered) ? 'panel' : null;
}

/** Why this address must not be blocked. */
export function addressProtection(address: string, { ownAddresses, whitelist }: Protected) {
  if (ownAddresses.includes(address) || /^(127\.|0\.|::1$)/.test(address)) return 'own';
  return whitelist.includes(address) ? 'whitelisted' : null;
}

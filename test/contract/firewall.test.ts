import { randomInt } from 'node:crypto';
import { expect } from 'vitest';

import { latestEditionNames } from '../../dev/panel/editions';
import { nullIfAbsent } from '../../src/panel/client/errors';
import { blockAddress, blocksOf, listAddressRules, unblockAddress } from '../../src/panel/firewall/addresses';
import { closePort, listPortRules, openPort, openProtocols } from '../../src/panel/firewall/ports';
import { coversPort } from '../../src/panel/firewall/portSpans';
import { readProtected } from '../../src/panel/firewall/protected';
import { listSiteBlocks } from '../../src/panel/firewall/siteBlocks';
import { readFirewallState } from '../../src/panel/firewall/state';
import { contract } from '../support/contract';

/** From a range that is kept for documentation, so no visitor has it. */
const unusedAddress = () => `192.0.2.${randomInt(100, 255)}`;

/** On a panel whose firewall is off or has no calls, the write has to be refused instead. */
async function isWritable(panel, write: () => Promise<unknown>) {
  const state = await readFirewallState(panel).catch(nullIfAbsent);
  if (!state?.isOn) await expect(write()).rejects.toMatchObject({ code: state ? 'invalid' : 'unsupported' });
  return state?.isOn;
}

contract(
  'firewall',
  ({ reads, writes }) => {
    reads(
      "the helper names the whitelist, the server's addresses and the ports that keep us in",
      async (panel) => {
        const { whitelist, ownAddresses, sshPorts, panelPorts } = await readProtected(panel);
        expect(ownAddresses).toContain('127.0.0.1');
        for (const list of [whitelist, sshPorts, panelPorts]) expect(list.length).toBeGreaterThan(0);
      },
    );

    reads('the visitors that sites block are listed', async (panel) => {
      expect(await listSiteBlocks(panel)).toBeInstanceOf(Array);
    });

    writes('an unused port is opened and closed, for anyone and for one address', async (panel) => {
      const rules = (await listPortRules(panel).catch(nullIfAbsent)) ?? [];
      const candidates = Array.from({ length: 50 }, () => randomInt(61_000, 65_000));
      const port =
        candidates.find((one) => !rules.some(({ ports }) => coversPort(ports, one))) ?? candidates[0];

      for (const [protocol, source] of [
        ['all', ''],
        ['tcp', unusedAddress()],
      ] as const) {
        const rule = { ports: String(port), protocol, source, note: 'Pilotlight test' };
        if (!(await isWritable(panel, () => openPort(panel, rule)))) return;
        try {
          expect(await openPort(panel, rule)).toEqual({ verified: true, opened: rule });
          await expect(openPort(panel, rule)).rejects.toThrow('already');
        } finally {
          expect(await closePort(panel, rule)).toMatchObject({ verified: true });
        }
        expect(openProtocols(await listPortRules(panel), rule)).toEqual([]);
      }
    });

    writes('an address is blocked and unblocked', async (panel, note) => {
      const address = unusedAddress();
      if (!(await isWritable(panel, () => blockAddress(panel, { address, note })))) return;
      try {
        expect(await blockAddress(panel, { address, note })).toEqual({ verified: true });
        expect(blocksOf(await listAddressRules(panel), address)).toMatchObject([{ note, place: 'firewall' }]);
      } finally {
        expect(await unblockAddress(panel, address)).toMatchObject({ verified: true });
      }
      expect(blocksOf(await listAddressRules(panel), address)).toEqual([]);
    });
  },
  [...latestEditionNames, 'aapanel-6.8'],
);

import { expect } from 'vitest';

import { editionNames } from '../../dev/panel/editions';
import { endProcess, listProcesses } from '../../src/panel/processes/processes';
import { readEntrance } from '../../src/panel/servers/entrance';
import { serverClock } from '../../src/panel/system/clock';
import { identify } from '../../src/panel/system/identify';
import { readInventory } from '../../src/panel/system/inventory';
import { restart } from '../../src/panel/system/restart';
import { readSnapshot } from '../../src/panel/system/status';
import { readBootTime } from '../../src/panel/system/uptime';
import { contract } from '../support/contract';
import { watchedJob } from '../support/panel';

contract(
  'system',
  ({ reads, writes, onStandIn }) => {
    reads('the status has memory and a root disk', async (panel) => {
      const { memUsedMB, memTotalMB, disks, panelVersion } = await readSnapshot(panel);
      expect(memUsedMB).toBeGreaterThan(0);
      expect(memUsedMB).toBeLessThan(memTotalMB);
      expect(disks[0].path).toBe('/');
      expect(panelVersion).toBe(panel.edition.version);
    });

    reads('the edition and the system are learnt', async (panel) => {
      expect(await identify(panel)).toEqual({ edition: panel.edition, os: expect.stringMatching(/^\w/) });
    });

    reads('it has a clock and booted in the past', async (panel) => {
      expect((await serverClock(panel)).zone.isValid).toBe(true);
      expect(await readBootTime(panel)).toBeLessThan(Date.now());
    });

    writes('the panel restarts, proved by its new pid', async (panel) => {
      expect(await restart(panel, 'panel', watchedJob())).toEqual({ verified: true });
    });

    reads('the entrance is a bare path', async (panel) => {
      expect(await readEntrance(panel)).toMatch(/^(\/[\w.-]+)?$/);
    });

    reads('the inventory has each site with its domains, and faults only of what it lists', async (panel) => {
      const [sites, databases, faults] = await Promise.all(Object.values(readInventory(panel)));
      expect(sites.flatMap(({ domains }) => domains).length).toBeGreaterThanOrEqual(
        Math.min(1, sites.length),
      );
      for (const { kind, id, name } of faults)
        expect(kind === 'site' ? sites : databases).toContainEqual(expect.objectContaining({ id, name }));
    });

    reads('processes are listed', async (panel) => {
      expect((await listProcesses(panel)).map(({ user }) => user)).toContain('root');
    });

    onStandIn(
      "neither the panel's own process nor a pid that changed hands is ended",
      async (panel, { calls }) => {
        const processes = await listProcesses(panel);
        const own = processes.find(({ name }) => name === 'BT-Panel')!;
        await expect(endProcess(panel, own)).rejects.toMatchObject({ code: 'invalid' });
        await expect(endProcess(panel, { ...own, name: 'sleep' })).rejects.toThrow('already ended');
        expect(calls.map(({ action }) => action)).not.toContain('KillProcess');
      },
    );
  },
  editionNames,
);

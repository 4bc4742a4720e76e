import { expect } from 'vitest';

import { controlApplication } from '../../src/panel/applications/control';
import { listApplications, listStoppedApplications, readState } from '../../src/panel/applications/list';
import { contract } from '../support/contract';

contract('applications', ({ reads, onStandIn }) => {
  reads('each has a name and a known state', async (panel) => {
    const applications = await listApplications(panel);
    expect(applications.map(({ kind }) => kind)).toContain('web');
    for (const { id, name } of applications) {
      expect(name).not.toBe('');
      expect(await readState(panel, id)).toMatch(/running|stopped/);
    }
  });

  onStandIn('each stops and starts, read back', async (panel, { machine }) => {
    for (const application of await listApplications(panel)) {
      expect(await controlApplication(panel, application, 'stop')).toEqual({ verified: true });
      expect(machine.services[application.id].running).toBe(false);
      expect(await controlApplication(panel, application, 'start')).toEqual({ verified: true });
      expect(machine.services[application.id].running).toBe(true);
    }
  });

  onStandIn('a crashed PHP and Redis are stopped, whatever the panel lists', async (panel, { machine }) => {
    machine.services['php-fpm-82'].crash();
    machine.services.redis.crash();
    expect((await listStoppedApplications(panel)).map(({ name }) => name)).toEqual(['PHP 8.2', 'Redis']);
  });

  onStandIn('listing asks nothing of the software store', async (panel, { calls }) => {
    await listStoppedApplications(panel);
    expect(new Set(calls.map(({ action }) => action))).toEqual(new Set(['GetConcifInfo', 'GetFileBody']));
  });

  onStandIn('a restart whose link dropped is not called done for running', async (panel, { faults }) => {
    const [nginx] = await listApplications(panel);
    faults.on('ServiceAdmin', 'drop-before');
    await expect(controlApplication(panel, nginx, 'restart')).rejects.toMatchObject({ code: 'unknown' });
  });

  onStandIn("a broken configuration gives the panel's message as plain text", async (panel, { machine }) => {
    machine.services.nginx.brokenConfig = true;
    const [nginx] = await listApplications(panel);
    const error = await controlApplication(panel, nginx, 'reload').catch((thrown) => thrown);
    expect(error).toMatchObject({ code: 'rejected', message: expect.stringContaining('nginx') });
    expect(error.message).not.toMatch(/<br|<a /);
  });
});

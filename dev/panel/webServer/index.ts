import type { Area } from '../area';
import { JobError } from '../helper/job';
import { testNginx } from './nginxTest';

const TEST_MS = 30;

export const webServer: Area = {
  jobs: {
    async 'webserver.test'(_params, machine, job) {
      await job.step('testing', TEST_MS);
      return { isTested: machine.services.nginx.installed, fault: testNginx(machine) };
    },

    async 'webserver.reload'(_params, machine, job) {
      await job.step('testing', TEST_MS);
      const fault = testNginx(machine);
      if (fault) throw new JobError('configFault', fault);
      const { installed, running } = machine.services.nginx;
      return { isTested: installed, isReloaded: running };
    },
  },
};

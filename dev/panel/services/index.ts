import type { Area } from '../area';
import { v2 } from '../core/replies';
import { perEdition } from '../editions';
import { configJobs, seedConfigs, startService } from './configs';
import { errorLogRoutes } from './errorLogs';
import { serviceAdmin } from './serviceAdmin';

export const services: Area = {
  routes: {
    '/system?action=ServiceAdmin': serviceAdmin,
    '/v2/system?action=ServiceAdmin': v2(serviceAdmin),
    ...errorLogRoutes,
  },
  jobs: configJobs,
  answerMs: { ServiceAdmin: perEdition(330, 337, 360) },
  seed(machine) {
    seedConfigs(machine);
    for (const [name, service] of Object.entries(machine.services)) {
      service.installed = true;
      startService(machine, name, service);
    }
  },
};

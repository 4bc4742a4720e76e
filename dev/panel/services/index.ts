import type { Area } from '../area';
import { v2 } from '../core/replies';
import { perEdition } from '../editions';
import { errorLogRoutes, writeLog } from './errorLogs';
import { serviceAdmin } from './serviceAdmin';
import { softStatus } from './softStatus';

export const services: Area = {
  routes: {
    '/system?action=ServiceAdmin': serviceAdmin,
    '/v2/system?action=ServiceAdmin': v2(serviceAdmin),
    ...errorLogRoutes,
    '/v2/panel/public/get_soft_status': softStatus,
  },
  answerMs: { ServiceAdmin: perEdition(330, 337, 360), get_soft_status: 38 },
  seed(machine) {
    for (const [name, service] of Object.entries(machine.services)) {
      service.installed = true;
      service.running = true;
      writeLog(machine, name);
    }
  },
};

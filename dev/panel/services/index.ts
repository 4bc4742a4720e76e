import type { Area } from '../area';
import { perEdition } from '../editions';
import { serviceAdmin } from './serviceAdmin';
import { softStatus } from './softStatus';

export const services: Area = {
  routes: {
    '/system?action=ServiceAdmin': serviceAdmin,
    '/v2/panel/public/get_soft_status': softStatus,
  },
  answerMs: { ServiceAdmin: perEdition(330, 337, 360), get_soft_status: 38 },
  seed(machine) {
    for (const service of Object.values(machine.services)) {
      service.installed = true;
      service.running = true;
    }
  },
};

import { z } from 'zod';

import type { Panel } from '../client/panel';
import { isEntrance } from './address';

const entranceReply = z
  .object({ panel: z.object({ admin_path: z.string() }) })
  .transform(({ panel }) => panel.admin_path.trim());

/** The panel's own word on its security entrance, for one link that the user has asked to open. */
export async function readEntrance(panel: Panel) {
  const path = await panel.read('/system?action=GetConcifInfo', {}, entranceReply);
  return isEntrance(path) ? path : '';
}

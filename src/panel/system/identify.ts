import { z } from 'zod';

import type { Edition } from '../client/edition';
import { nullIfAbsent } from '../client/errors';
import { optionalText, text } from '../client/fields';
import type { Panel } from '../client/panel';
import { osName } from './status';

const summary = z.object({ version: text, time: optionalText, system: osName });

/** No field names the edition. Only aaPanel has `/v2`; without it, a Chinese unit of uptime marks BaoTa. */
export async function identify(panel: Panel): Promise<{ edition: Edition; os: string }> {
  const [classic, v2] = await Promise.all([
    panel.read('/system?action=GetSystemTotal', {}, summary),
    panel.read('/v2/system?action=GetSystemTotal', {}, summary.nullable().catch(null)).catch(nullIfAbsent),
  ]);
  const family = !v2 && /[\u4e00-\u9fff]/.test(classic.time) ? 'baota' : 'aapanel';
  return { edition: { family, version: classic.version, hasV2: v2 !== null }, os: classic.system };
}

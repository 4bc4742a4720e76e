import { z } from 'zod';

import { msg, type Message } from '../../locales';
import type { Panel } from '../client/panel';
import { defineJob, helperRead } from '../helper';
import { withoutByteEscapes } from '../logs/lines';
import { configFaultSchema, type ConfigFault } from '../webServer/config';
import { findClue, findShownError, type Clue } from './clues';
import { LOGS_FOLDER, vhostPath } from './configFiles';
import { requireSite, type Site } from './sites';

const replySchema = z.object({
  status: z.number(),
  reason: z.string(),
  ms: z.number(),
  /** Where a redirect leads that leaves this site. */
  redirectHost: z.string().nullable(),
  ending: z.string(),
});

const pathFaultSchema = z.object({ kind: z.enum(['missing', 'denied', 'noDocument']), path: z.string() });

const siteCheck = defineJob({
  name: 'sites.check',
  result: z.object({
    answer: z.union([replySchema, z.object({ failure: z.enum(['refused', 'timeout', 'broken', 'loop']) })]),
    logged: z.string(),
    pathFault: pathFaultSchema.nullable(),
    fault: configFaultSchema.nullable(),
  }),
  errors: { siteWithoutAddress: () => msg('sites.check.noAddress') },
});

export type PathFault = z.infer<typeof pathFaultSchema>;
type Answer = z.infer<typeof siteCheck.result>['answer'];

export interface SiteCheck {
  /** `refusing` is a 4xx, which is as it should be for a site with no front page, such as an API. */
  state: 'up' | 'refusing' | 'locked' | 'stopped' | 'down';
  answer: Answer;
  /** What the page or the error log said about this visit. */
  clue: Clue | null;
  /** What keeps the web server's user from the front page on the disk. */
  pathFault: PathFault | null;
  /** Set while the web server's config does not load, even if the site still answers. */
  fault: ConfigFault | null;
}

function stateOf({ answer, clue, pathFault }: Omit<SiteCheck, 'state'>): SiteCheck['state'] {
  if ('failure' in answer || answer.status >= 500 || clue) return 'down';
  if (answer.status === 401) return 'locked';
  if (answer.status < 400) return 'up';
  return pathFault && pathFault.kind !== 'noDocument' ? 'down' : 'refusing';
}

/** Has the server ask itself for the site's front page, or for `address` if that is on the site. */
export async function checkSite(
  panel: Panel,
  site: Pick<Site, 'id' | 'name'>,
  address?: string,
): Promise<SiteCheck> {
  const { name } = site;
  const params = {
    config: vhostPath(site),
    address,
    // Apache's and OpenLiteSpeed's. The config names nginx's.
    errorLogs: [`${LOGS_FOLDER}/${name}-error_log`, `${LOGS_FOLDER}/${name}_ols.error_log`],
  };
  const [{ status }, { answer, logged, pathFault, fault }] = await Promise.all([
    requireSite(panel, site),
    helperRead(panel, siteCheck, params),
  ]);
  // A stopped site answers too, with the panel's page.
  if (status === 'stopped') return { state: 'stopped', answer, clue: null, pathFault: null, fault };

  // While a visit succeeds, whatever is logged comes from other visitors.
  const hasFailed = 'failure' in answer || answer.status > 401;
  const clue =
    ('ending' in answer && findShownError(answer.ending)) ||
    (hasFailed ? findClue(withoutByteEscapes(logged)) : null);
  const facts = { answer, clue, pathFault: hasFailed ? pathFault : null, fault };
  return { state: stateOf(facts), ...facts };
}

export const isDown = ({ state }: SiteCheck) => state === 'down';

/** Such as "Answers 200 · 40 ms" or "Down · 502 Bad Gateway". */
export function answerText({ state, answer }: SiteCheck): Message {
  if (state === 'stopped' || state === 'locked') return msg(`sites.check.${state}`);
  if ('failure' in answer) return msg('sites.check.down', { why: msg(`sites.check.${answer.failure}`) });
  const { status, reason, ms, redirectHost: host } = answer;
  const why = `${status} ${reason}`.trim();
  if (state === 'down')
    return msg('sites.check.down', { why: status < 400 ? msg('sites.check.phpError') : why });
  if (state === 'refusing') return msg('sites.check.refusing', { why });
  return host ? msg('sites.check.redirects', { host }) : msg('sites.check.up', { status, ms });
}

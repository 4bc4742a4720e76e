import { msg, t } from '../../locales';
import { reasonOf } from '../../panel/client/errors';
import type { Job } from '../../panel/client/job';
import type { Panel } from '../../panel/client/panel';
import type { Saved } from '../../panel/editor/save';
import { answerText, checkSite, isDown } from '../../panel/sites/check';
import type { Site } from '../../panel/sites/sites';
import { reloadOpenLiteSpeedFor } from '../../panel/webServer/config';
import { saveReverting } from '../editor/reverting';

/** Rules can pass the config test and still break every page, and Apache's are not tested at all. */
export async function checkSiteAfterSave(panel: Panel, saved: Saved, { site }: { site?: Site }, job: Job) {
  const fault = await reloadOpenLiteSpeedFor(panel, saved.path, job).catch(reasonOf);
  if (fault) return { warning: msg('sites.live.notLoaded', { fault }) };
  if (!site) return undefined;
  const check = await checkSite(panel, site).catch(() => null);
  if (!check) return { warning: msg('sites.rewrite.unchecked', { name: site.label }) };
  if (!isDown(check)) return undefined;
  return {
    warning: msg('sites.rewrite.siteDown', { name: site.label, answer: answerText(check) }),
    offer: { label: t('sites.rewrite.putBack'), change: saveReverting(saved) },
  };
}

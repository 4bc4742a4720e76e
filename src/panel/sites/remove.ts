import { msg, type Message } from '../../locales';
import { hasCode, PanelError, reasonOf } from '../client/errors';
import type { Job } from '../client/job';
import type { Panel } from '../client/panel';
import type { Changed } from '../client/writeAndVerify';
import { readDependants, removeDatabase } from '../databases/deletion';
import { findDatabase } from '../databases/list';
import { statPath } from '../files/listing';
import { deleteFtpAccount } from '../ftp/manage';
import { deleteTask } from '../tasks/control';
import { testBeforeWriting, writeLive } from './live';
import { keepLogs, namesLosingLogs, returnLogs } from './neighbourLogs';
import { planRemoval, readSiteAmongOthers, siteParts, type Dependants, type SitePart } from './removalPlan';
import { readSite, refOf, type SiteRef } from './sites';

export const SITE_DELETION = 'site-deletion';

export type Extras = Partial<Dependants>;

/** Gives the other sites. */
async function refuseIfChanged(panel: Panel, site: SiteRef, extras: Extras) {
  if (!siteParts.some((part) => extras[part]?.length)) return (await readSiteAmongOthers(panel, site)).others;
  const { dependants, rootStays, others } = await planRemoval(panel, site);
  if (extras.files?.length && rootStays) throw new PanelError('invalid', rootStays);
  const isAsShown = (part: SitePart) =>
    (extras[part] ?? []).every(({ id, name }) =>
      dependants[part].some((now) => now.id === id && now.name === name),
    );
  if (!siteParts.every(isAsShown)) throw new PanelError('invalid', msg('sites.remove.changed'));
  return others;
}

type Deleter = (panel: Panel, item: { id: number; name: string }, job: Job) => Promise<Changed>;

/** `DeleteSite` can take these too, but says nothing when one fails. Only the files go with that call. */
const deleters: Record<SitePart, Deleter> = {
  async files(panel, { name: path }) {
    if (await statPath(panel, path)) throw new PanelError('no-effect');
    return { verified: true };
  },
  async database(panel, named, job) {
    const database = await findDatabase(panel, named);
    if (!database) return { verified: true };
    return removeDatabase(panel, job, database, await readDependants(panel, database));
  },
  ftp: (panel, { id, name }) => deleteFtpAccount(panel, { id, username: name }),
  tasks: (panel, { id }) => deleteTask(panel, id),
};

async function deleteExtras(panel: Panel, extras: Extras, deleted: Changed, job: Job): Promise<Changed> {
  let whole = deleted;
  const warnings = [...(deleted.warnings ?? [])];
  const details: Message[] = [];
  for (const part of siteParts) {
    for (const item of extras[part] ?? []) {
      const thing = msg(`sites.remove.things.${part}`, { name: item.name });
      try {
        const result = await deleters[part](panel, item, job);
        whole = { ...whole, ...result, verified: whole.verified && result.verified };
        warnings.push(...(result.warnings ?? []));
        if (result.verified) details.push(msg('sites.remove.partDone', { thing }), ...(result.details ?? []));
      } catch (error) {
        warnings.push(msg('sites.remove.partLeft', { thing, reason: reasonOf(error) }));
      }
    }
  }
  return { ...whole, warnings, details };
}

async function keepingLogs(
  panel: Panel,
  site: SiteRef,
  names: string[],
  remove: () => Promise<Changed>,
  job: Job,
) {
  await job.saveCheckpoint(SITE_DELETION, refOf(site));
  await keepLogs(panel, site, names, job);
  const warnings: Message[] = [];
  const deleted = await remove().finally(() =>
    returnLogs(panel, site, job).catch((error: unknown) => {
      // After a lost link, the checkpoint has them put back.
      if (hasCode(error, 'no-access', 'unknown')) throw error;
      warnings.push(msg('sites.remove.logsNotBack', { names: names.join(', '), reason: reasonOf(error) }));
    }),
  );
  return { ...deleted, warnings: [...(deleted.warnings ?? []), ...warnings] };
}

export async function deleteSite(panel: Panel, site: SiteRef, extras: Extras, job: Job) {
  const [others, config] = await Promise.all([
    refuseIfChanged(panel, site, extras),
    testBeforeWriting(panel, { isRemoval: true }),
  ]);
  const params = { id: site.id, webname: site.name, ...(extras.files?.length && { path: 1 }) };
  const remove = () =>
    writeLive(panel, job, {
      config,
      send: () => panel.write('/site?action=DeleteSite', params, { pace: 'long' }),
      readBack: async () => (await readSite(panel, site)) === null,
    });

  const endangered = namesLosingLogs(panel, site, others);
  const deleted = await (endangered.length > 0
    ? keepingLogs(panel, site, endangered, remove, job)
    : remove());
  return deleteExtras(panel, extras, deleted, job);
}

/** After a lost link: other sites' logs may still have to be put back. */
export async function resumeDeletion(panel: Panel, site: SiteRef, job: Job): Promise<Changed> {
  const isGone = async () => (await readSite(panel, site)) === null || undefined;
  const wasDeleted = await panel.poll(isGone, { attempts: 3, intervalMs: 2000 });
  await returnLogs(panel, site, job);
  if (!wasDeleted) throw new PanelError('failed', msg('sites.remove.notDeleted', { name: site.label }));
  return { verified: true, warnings: [msg('sites.remove.extrasUnknown')] };
}

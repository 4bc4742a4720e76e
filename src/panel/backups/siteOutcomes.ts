import type { z } from 'zod';

import { msg, verbatim, type Message } from '../../locales';
import { formatBytes } from '../../utils/sizes';
import type { Job } from '../client/job';
import type { Panel } from '../client/panel';
import { someNames } from '../files/names';
import { describeFailure, printable } from '../helper';
import { answerText, checkSite, isDown } from '../sites/check';
import { siteBackupJob, siteRestoreJob, type SiteRef } from './siteJobs';

const present = (messages: (Message | false | null | undefined)[]) => messages.filter((message) => !!message);

/** A site's backup in the words of its toast and Activity. */
export function reportSiteBackup(made: z.infer<typeof siteBackupJob.result>) {
  const files = [made, ...made.dumps];
  return {
    verified: true,
    stopped: made.failures.length > 0,
    hasDatabase: made.dumps.length > 0,
    size: formatBytes(files.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0)),
    warnings: [
      ...made.failures.map((data) =>
        describeFailure({ code: 'databaseLeftOut', data }, siteBackupJob.errors),
      ),
      ...made.dumps.flatMap(({ warnings }) => warnings),
    ],
    details: files.map(({ path }) => verbatim(printable(path))),
  };
}

/** Ends a restore by asking the site for its front page. */
export async function concludeSiteRestore(
  panel: Panel,
  job: Job,
  site: SiteRef,
  restored: z.infer<typeof siteRestoreJob.result>,
) {
  const { filesFailure, leftAlone, flattenedLinks, isPhpUp, oldPrograms, database, copy } = restored;
  job.step(msg('backups.steps.checking'));
  const check = await checkSite(panel, site).catch(() => null);
  const named = (paths: string[]) => ({ names: someNames(paths) });

  return {
    verified: true,
    stopped: filesFailure !== null,
    copy,
    answer: check && !isDown(check) ? answerText(check) : null,
    warnings: present([
      filesFailure &&
        msg('backups.site.filesFailed', { cause: describeFailure(filesFailure, siteRestoreJob.errors) }),
      check
        ? isDown(check) && msg('backups.site.isDown', { answer: answerText(check) })
        : msg('backups.site.unchecked'),
      !isPhpUp && msg('backups.site.phpDown'),
      oldPrograms.length > 0 && msg('backups.site.oldPrograms', named(oldPrograms)),
      flattenedLinks.length > 0 && msg('backups.site.flattened', named(flattenedLinks)),
      ...(database?.warnings ?? []),
    ]),
    details: present([
      restored.hasFiles && msg('backups.site.filesRestored'),
      leftAlone.length > 0 && msg('backups.site.leftAlone', named(leftAlone)),
      ...(database?.details ?? []),
    ]),
  };
}

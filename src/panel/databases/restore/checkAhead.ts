import { t, verbatim } from '../../../locales';
import { PanelError } from '../../client/errors';
import type { Job } from '../../client/job';
import type { Panel } from '../../client/panel';
import { agreeOrCancel } from '../../client/job';
import { safetyFolder } from '../backups';
import type { JobReport } from '../jobReport';
import { checkFile, type JobTools } from '../serverJob';
import { failedItsCheck, flawOfFile } from './outcome';
import type { RestoreRequest } from './request';

function doubtAbout(source: RestoreRequest['source'], report: JobReport | null) {
  if ('path' in source && source.isUnsound) return 'failedCheck';
  if (!report?.file) return 'unchecked';
  return report.file.isComplete ? null : 'cutShort';
}

/** A whole archive can hold part of a dump, which empties tables and ends without an error. */
export async function checkAhead(
  panel: Panel,
  tools: JobTools,
  job: Job,
  { database: { name }, source }: RestoreRequest,
  { id, file }: { id: string; file: string },
) {
  // A safety copy gets its name only once it is whole.
  if (file.startsWith(`${safetyFolder(name)}/`)) return;
  const report = await checkFile(panel, tools, job, `${id}/check`, { database: name, file });
  if (report && failedItsCheck(report)) throw new PanelError('failed', verbatim(flawOfFile(report)));

  const doubt = doubtAbout(source, report);
  if (!doubt) return;
  await agreeOrCancel(job, {
    title: t(`databases.doubt.${doubt}.question`),
    message: t(`databases.doubt.${doubt}.message`, { name, source: source.label }),
    action: t('databases.doubt.action'),
    destructive: true,
  });
}

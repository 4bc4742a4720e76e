import { z } from 'zod';

import { t } from '../../locales';
import { agreeOrCancel, type Job } from '../client/job';
import { failedWith } from '../helper';
import { shown } from './names';

const linksSchema = z.array(z.object({ path: z.string(), target: z.string() }));

/** Sends a job that merges folders. If one of them meets a link, asks the user and sends it again. */
export async function askingAboutLinks<Result>(
  job: Job,
  send: (linkTargets: string[]) => Promise<Result>,
  agreedTargets: string[] = [],
): Promise<Result> {
  try {
    return await send(agreedTargets);
  } catch (error) {
    if (!failedWith(error, 'linkedFolders')) throw error;
    const links = linksSchema.parse(error.failure.data.links);
    await agreeOrCancel(job, {
      title: t('files.linked.question', { count: links.length }),
      message: t('files.linked.message', {
        links: links
          .map(({ path, target }) => t('files.linked.link', { path: shown(path), target: shown(target) }))
          .join('\n'),
      }),
      action: t('files.linked.action'),
      destructive: true,
    });
    return askingAboutLinks(
      job,
      send,
      links.map(({ target }) => target),
    );
  }
}

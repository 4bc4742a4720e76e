import type { DeviceFiles } from '../../device/services';
import { msg, t } from '../../locales';
import { PanelError } from '../../panel/client/errors';
import type { Job } from '../../panel/client/job';
import { downloadFile } from '../../panel/files/download';
import { shown } from '../../panel/files/names';
import { nameOf } from '../../panel/files/paths';
import type { Change } from '../../runtime/change';

/** Closing the folder picker asks again, so that it does not lose the download. */
async function saveOrShare({ save, share }: DeviceFiles, uri: string, name: string, job: Job) {
  const question = {
    title: t('files.download.done', { name }),
    message: t('files.download.where'),
    action: t('common.save'),
    decline: t('files.download.share'),
  };
  while (save && (await job.confirm(question))) {
    try {
      if (await save(uri)) return;
    } catch {
      throw new PanelError('failed', msg('files.download.notSaved'));
    }
  }
  if (job.signal.aborted) throw new PanelError('cancelled');
  await share(uri);
}

/** Fetches a file into the cache, lets the user save or share it, and then clears it away. */
export function fileDownload(files: DeviceFiles, path: string): Change {
  const name = shown(nameOf(path));
  return {
    touches: [`download:${path}`],
    title: msg('files.download.title', { name }),
    async run(panel, job) {
      const uri = files.reserve(name);
      try {
        await downloadFile(panel, path, uri, job);
        await saveOrShare(files, uri, name, job);
        return { verified: true };
      } finally {
        files.discard(uri);
      }
    },
    done: () => msg('files.download.done', { name }),
    // The share sheet shows that it worked; a folder picker does not.
    quiet: !files.save,
    refresh: [],
    long: true,
    cancellable: true,
    unlisted: true,
  };
}

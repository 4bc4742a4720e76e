import type { DeviceFiles } from '../../device/services';
import { msg } from '../../locales';
import { downloadFile } from '../../panel/files/download';
import { shown } from '../../panel/files/names';
import { nameOf } from '../../panel/files/paths';
import { reportTransfer } from '../../panel/files/uploadParts';
import type { Change } from '../../runtime/change';

/** Fetches a file into the cache, hands it to the share sheet, and then clears it away. */
export function fileDownload(files: DeviceFiles, path: string): Change {
  const name = shown(nameOf(path));
  return {
    touches: [`download:${path}`],
    title: msg('files.download.title', { name }),
    async run(panel, job) {
      const uri = files.reserve(name);
      try {
        await downloadFile(panel, path, uri, {
          signal: job.signal,
          onProgress: (done, total) => reportTransfer(job, done, total),
        });
        await files.share(uri);
        return { verified: true };
      } finally {
        files.discard(uri);
      }
    },
    done: () => msg('files.download.done', { name }),
    quiet: true,
    refresh: [],
    long: true,
    cancellable: true,
    unlisted: true,
  };
}

import { Directory, File, Paths } from 'expo-file-system';

import type { DeviceFiles } from './services';

export function removeIfPresent(entry: File | Directory) {
  if (entry.exists) entry.delete();
}

const folderOf = (serverId: string) =>
  new Directory(Paths.document, `server-${encodeURIComponent(serverId)}`);

/**
 * Moving onto a file deletes it first, so a replacement takes two renames: `partial` to `whole` once it is
 * written, then `whole` to `current`. Wherever the app is killed, the old or the new content is complete.
 */
function stagesOf(serverId: string, name: string) {
  const at = (stage: 'partial' | 'whole' | 'current') =>
    new File(folderOf(serverId), `${encodeURIComponent(name)}.${stage}`);
  function finishReplacing() {
    if (at('whole').exists) at('whole').moveSync(at('current'), { overwrite: true });
  }
  return { at, finishReplacing };
}

// Each runs without yielding, so that two calls never interleave.
export const keptFiles: DeviceFiles['kept'] = {
  async read(serverId, name) {
    const { at, finishReplacing } = stagesOf(serverId, name);
    finishReplacing();
    return at('current').exists ? at('current').bytesSync() : null;
  },
  async write(serverId, name, bytes) {
    const { at, finishReplacing } = stagesOf(serverId, name);
    finishReplacing();
    at('partial').create({ intermediates: true, overwrite: true });
    at('partial').write(bytes);
    at('partial').moveSync(at('whole'));
    finishReplacing();
  },
  async remove(serverId, name) {
    const { at } = stagesOf(serverId, name);
    [at('partial'), at('current'), at('whole')].forEach(removeIfPresent);
  },
  async removeAll(serverId) {
    removeIfPresent(folderOf(serverId));
  },
};

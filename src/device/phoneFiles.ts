import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { keptFiles, removeIfPresent } from './keptFiles';
import { plainFileName } from './plainFileName';
import type { DeviceFiles } from './services';

/** Android's share sheet can return before the receiving app has opened the file. */
const RECEIVER_GRACE_MS = 10 * 60_000;

function evict(entry: File | Directory) {
  try {
    removeIfPresent(entry);
  } catch {
    // The next launch tries again, and a finished transfer should not fail over its leftovers.
  }
}

/** Also clears what an earlier run left in the cache. */
export function createPhoneFiles(): DeviceFiles {
  const downloads = new Directory(Paths.cache, 'downloads');
  const pickedCopies = new Directory(Paths.cache, 'DocumentPicker');
  [downloads, pickedCopies].forEach(evict);

  const downloadFolders = new Map<string, Directory>();
  const awaitingReceiver = new Set<string>();

  function reserve(name: string) {
    const folder = new Directory(downloads, randomUUID());
    folder.create({ intermediates: true });
    const { uri } = new File(folder, plainFileName(name));
    downloadFolders.set(uri, folder);
    return uri;
  }

  return {
    async pick() {
      const picked = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
      // A cloud provider may state no size or an old one, so the copy is measured.
      return picked ? { uri: picked.uri, name: picked.name, sizeBytes: new File(picked.uri).size } : null;
    },
    reserve,
    stage(name, text) {
      const uri = reserve(name);
      const file = new File(uri);
      file.write(text);
      return { uri, name, sizeBytes: file.size };
    },
    imageUri: (uri) => uri,
    async share(uri) {
      await shareAsync(uri);
      if (Platform.OS === 'android') awaitingReceiver.add(uri);
    },
    discard(uri) {
      function remove() {
        evict(downloadFolders.get(uri) ?? new File(uri));
        downloadFolders.delete(uri);
        awaitingReceiver.delete(uri);
      }
      if (awaitingReceiver.has(uri)) setTimeout(remove, RECEIVER_GRACE_MS);
      else remove();
    },
    kept: keptFiles,
  };
}

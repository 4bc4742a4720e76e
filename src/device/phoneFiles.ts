import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { msg } from '../locales';
import { PanelError } from '../panel/client/errors';
import { keptFiles, removeIfPresent } from './keptFiles';
import { plainFileName } from './plainFileName';
import { saveInChosenFolder } from './saveInChosenFolder';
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
  const isAndroid = Platform.OS === 'android';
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

  function remove(uri: string) {
    evict(downloadFolders.get(uri) ?? new File(uri));
    downloadFolders.delete(uri);
    awaitingReceiver.delete(uri);
  }

  async function copyToCache(source: string) {
    const uri = reserve('picked');
    try {
      await new File(source).copy(new File(uri));
      return uri;
    } catch {
      remove(uri);
      throw new PanelError('failed', msg('errors.localFile'));
    }
  }

  return {
    async pick() {
      // Android's picker would copy on the UI thread, and freeze the app for a large file.
      const picked = (await getDocumentAsync({ copyToCacheDirectory: !isAndroid })).assets?.[0];
      if (!picked) return null;
      const uri = isAndroid ? await copyToCache(picked.uri) : picked.uri;
      // A cloud provider may state no size or an old one, so the copy is measured.
      return { uri, name: picked.name, sizeBytes: new File(uri).size };
    },
    reserve,
    stage(name, text) {
      const uri = reserve(name);
      const file = new File(uri);
      // A string would be cut at its first NUL on the way to Android.
      file.write(new TextEncoder().encode(text));
      return { uri, name, sizeBytes: file.size };
    },
    imageUri: (uri) => uri,
    async share(uri) {
      await shareAsync(uri);
      if (isAndroid) awaitingReceiver.add(uri);
    },
    save: isAndroid ? saveInChosenFolder : undefined,
    discard(uri) {
      if (awaitingReceiver.has(uri)) setTimeout(() => remove(uri), RECEIVER_GRACE_MS);
      else remove(uri);
    },
    kept: keptFiles,
  };
}

import { Directory, File } from 'expo-file-system';

import { freeName } from '../panel/files/names';

const codeOf = (error: unknown) => (error as { code?: string }).code;

/** For Android. It replaces nothing: where the name is taken, the copy becomes `name-2` and so on. */
export async function saveInChosenFolder(uri: string) {
  const folder = await Directory.pickDirectoryAsync().catch((error: unknown) => {
    if (codeOf(error) !== 'ERR_PICKER_CANCELLED') throw error;
  });
  if (!folder) return false;

  const file = new File(uri);
  const { name } = file;
  const taken = new Set([name]);
  for (;;) {
    try {
      await file.copy(folder);
      return true;
    } catch (error) {
      if (codeOf(error) !== 'ERR_DESTINATION_ALREADY_EXISTS') throw error;
    }
    // A copy into a picked folder always takes its source's name.
    const next = freeName(name, taken);
    taken.add(next);
    file.rename(next);
  }
}

import { focusManager } from '@tanstack/react-query';
import PQueue from 'p-queue';
import type { StoreApi } from 'zustand/vanilla';

import type { DeviceFiles } from '../device/services';

/**
 * The pickers and the share sheet lie above the app lock, and Android allows one at a time. So they take
 * turns, and wait until the app is in front and unlocked.
 */
export function createSystemSheets(files: DeviceFiles, isLocked: StoreApi<boolean>) {
  const sheets = new PQueue({ concurrency: 1 });
  const { save } = files;
  const follow = () => (focusManager.isFocused() && !isLocked.getState() ? sheets.start() : sheets.pause());
  focusManager.subscribe(follow);
  isLocked.subscribe(follow);

  return {
    files: {
      ...files,
      pick: () => sheets.add(() => files.pick()),
      share: (uri: string) => sheets.add(() => files.share(uri)),
      save: save && ((uri: string) => sheets.add(() => save(uri))),
    },
    /** Android reports the app as in the background while one is open, though the user has not left it. */
    isOpen: () => sheets.pending > 0,
  };
}

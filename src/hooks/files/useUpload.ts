import { useServices } from '../app/useRuntime';
import { useToast } from '../app/useToast';
import { useStartChange } from '../panel/useChanges';
import { fileUpload } from '../../state/files/changes';

/** Lets the user pick a file on the phone, and sends it into a folder. */
export function useUpload() {
  const { files } = useServices();
  const start = useStartChange();
  const toast = useToast();

  return async (folder: string) => {
    const file = await files.pick().catch(toast.failure);
    if (!file) return;
    await start(fileUpload(file, folder));
    files.discard(file.uri);
  };
}

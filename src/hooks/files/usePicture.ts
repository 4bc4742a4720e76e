import { useEffect, useEffectEvent, useState } from 'react';

import { downloadFile } from '../../panel/files/download';
import { shown } from '../../panel/files/names';
import { nameOf } from '../../panel/files/paths';
import { useServices } from '../app/useRuntime';
import { usePanelGetter } from '../panel/useServer';

/** Downloads a picture into the cache, where it stays only while it is shown. */
export function usePicture(path: string, loadsAtOnce: boolean) {
  const { files } = useServices();
  const getPanel = useEffectEvent(usePanelGetter());
  const [attempt, setAttempt] = useState(loadsAtOnce ? 1 : 0);
  const [outcome, setOutcome] = useState<{ attempt: number; uri?: string; error?: unknown }>({ attempt: 0 });

  useEffect(() => {
    if (attempt === 0) return undefined;
    const leaving = new AbortController();
    const file = files.reserve(shown(nameOf(path)));
    const job = { signal: leaving.signal, step: () => undefined };
    const loading = downloadFile(getPanel(), path, file, job).then(
      () => setOutcome({ attempt, uri: files.imageUri(file) }),
      (error: unknown) => leaving.signal.aborted || setOutcome({ attempt, error }),
    );
    return () => {
      leaving.abort();
      void loading.then(() => files.discard(file));
    };
  }, [attempt, files, path]);

  const isLoading = outcome.attempt !== attempt;
  return { ...(!isLoading && outcome), isLoading, load: () => setAttempt(attempt + 1) };
}

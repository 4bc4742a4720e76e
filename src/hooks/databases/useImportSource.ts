import { useEffect, useRef, useState } from 'react';

import { hasCode } from '../../panel/client/errors';
import { remedyFor } from '../../panel/databases/jobs/restore';
import { nameOf } from '../../panel/files/paths';
import { discardUpload } from '../../panel/files/upload';
import { printable } from '../../panel/helper';
import type { Change } from '../../runtime/change';
import { importUpload, type ImportSource } from '../../state/databases/import';
import { useRuntime } from '../app/useRuntime';
import { useToast } from '../app/useToast';
import { useStartChange } from '../panel/useChanges';
import { usePanelGetter } from '../panel/useServer';

/** The file to import. One from the phone is uploaded first, and removed once nothing needs it. */
export function useImportSource() {
  const { files } = useRuntime().services;
  const getPanel = usePanelGetter();
  const start = useStartChange();
  const toast = useToast();
  const [source, setSource] = useState<ImportSource>();
  const dropUpload = useRef<() => void>(undefined);
  useEffect(() => () => dropUpload.current?.(), []);

  function takeUpload() {
    const drop = dropUpload.current;
    dropUpload.current = undefined;
    return drop;
  }

  async function fromPhone() {
    const file = await files.pick();
    if (!file) return;
    const leaving = new AbortController();
    dropUpload.current = () => leaving.abort();
    setSource({ name: file.name });
    const outcome = await start(importUpload(file, leaving.signal));
    files.discard(file.uri);
    if (outcome.kind !== 'done') return setSource(undefined);

    const { path } = outcome.result;
    dropUpload.current = () => void discardUpload(getPanel(), path);
    if (leaving.signal.aborted) return takeUpload()?.();
    setSource({ name: file.name, path });
  }

  return {
    source,
    fromPhone: () => void fromPhone().catch(toast.failure),
    fromServer: (path: string) => setSource({ name: printable(nameOf(path)), path }),

    clear() {
      takeUpload()?.();
      setSource(undefined);
    },

    /** The import outlives the screen, and so takes the upload over. */
    async startImport(change: Change) {
      const drop = takeUpload();
      const outcome = await start(change);
      const isStillNeeded =
        outcome.kind === 'failed' && (hasCode(outcome.error, 'unknown') || remedyFor(outcome.error));
      if (!isStillNeeded) drop?.();
    },
  };
}

import { useEffect, useId, useRef, useState } from 'react';
import { useStore } from 'zustand';

import { t } from '../../locales';
import { createEditing } from '../../state/editor/editing';
import { learnRealPath, loadFile } from '../../state/editor/loading';
import { queryKeys } from '../../state/queryKeys';
import { useIsForeground } from '../app/useLink';
import { useRuntime } from '../app/useRuntime';
import { usePanelQuery } from '../panel/usePanelQuery';
import { useServer } from '../panel/useServer';

/** Opens a file with its draft, if there is one. */
export function useEditing(path: string) {
  const { drafts, toasts, connections } = useRuntime();
  const { id: serverId } = useServer();
  const [editing] = useState(() =>
    createEditing(drafts, serverId, () => toasts.show({ text: t('editor.draftFailed'), isError: true })),
  );
  const file = useStore(editing.state, (work) => work?.file);
  const isDirty = useStore(editing.state, (work) => work?.isDirty ?? false);

  // Never shared or cached: an old copy must not be edited.
  const loading = usePanelQuery(
    {
      key: [...queryKeys.editor, useId()],
      read: (panel, { signal }) => loadFile(panel, path, editing, signal),
    },
    { gcTime: 0, enabled: path !== '' },
  );

  useEffect(() => {
    const release = editing.holdDraft();
    return () => {
      void editing.keepDraftNow();
      release();
    };
  }, [editing]);

  const isForeground = useIsForeground();
  useEffect(() => {
    if (!isForeground) void editing.keepDraftNow();
  }, [isForeground, editing]);

  const hasAskedPath = useRef(false);
  useEffect(() => {
    if (!isDirty || hasAskedPath.current || !connections.canWrite(serverId)) return;
    hasAskedPath.current = true;
    void learnRealPath(connections.panelOf(serverId), editing);
  }, [isDirty, editing, connections, serverId]);

  return { editing, loading, file, isDirty };
}

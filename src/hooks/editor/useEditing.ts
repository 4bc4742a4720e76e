import { useEffect, useId, useState } from 'react';
import { useStore } from 'zustand';

import { t } from '../../locales';
import type { Panel } from '../../panel/client/panel';
import { openFile } from '../../panel/editor/open';
import { queryKeys } from '../../state/queryKeys';
import { openDraft } from '../../storage/drafts';
import { useIsForeground } from '../app/useLink';
import { useRuntime } from '../app/useRuntime';
import { usePanelQuery } from '../panel/usePanelQuery';
import { useServer } from '../panel/useServer';
import { createEditing } from '../../state/editor/editing';

/** Opens a file with its draft, if there is one. */
export function useEditing(path: string) {
  const { services, toasts } = useRuntime();
  const server = useServer();
  const [drafts] = useState(() => openDraft(services, server.id, path));
  const [editing] = useState(() =>
    createEditing(drafts, () => toasts.show({ text: t('editor.draftFailed'), isError: true })),
  );
  const file = useStore(editing.state, (work) => work?.file);
  const isDirty = useStore(editing.state, (work) => work?.isDirty ?? false);
  const isRestored = useStore(editing.state, (work) => work?.isRestored ?? false);

  async function read(panel: Panel, { signal }: { signal: AbortSignal }) {
    const [opened, draft] = await Promise.all([openFile(panel, path, { signal }), drafts.read()]);
    if (opened.kind === 'text' && !editing.state.getState()) editing.start(opened.file, draft);
    return opened;
  }
  // Read once for each screen and never cached: an old copy must not be edited, nor a new one replace edits.
  const opening = usePanelQuery({ key: [...queryKeys.editor, useId()], read }, { enabled: !file, gcTime: 0 });

  const isForeground = useIsForeground();
  useEffect(() => {
    if (!isForeground) void editing.keepDraftNow();
  }, [isForeground, editing]);

  return { editing, opening, file, isDirty, isRestored };
}

import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useText } from '../../locales/useText';
import { fromEditor, type FromEditor, type Matches, type ToEditor } from '../../pages/editor/messages';
import { html } from '../../pages/generated/editor';
import { useIsDark } from '../../styles/theme';
import { withoutBom } from '../../utils/edits';
import { usePage } from '../app/usePage';
import type { Editing } from '../../state/editor/editing';
import { useHasHelper } from '../panel/useHelperSocket';
import { useEditorSettings } from './useEditorSettings';

export type PostToEditor = (message: ToEditor) => void;

/** Keeps the page showing the work in `editing`, also after the system has ended it. */
export function useEditorPage(editing: Editing, line?: number) {
  const t = useText();
  const [matches, setMatches] = useState<Matches>();
  const page = usePage<ToEditor, FromEditor>({
    html,
    label: t('editor.title'),
    messages: fromEditor,
    onMessage: (message) =>
      message.kind === 'edited' ? editing.edit(message.revision, message.edits) : setMatches(message),
    onRestart: () => setMatches(undefined),
  });
  const { post, hostKey } = page;

  const isDark = useIsDark();
  const { wraps, textSize: chosenSize } = useEditorSettings();
  const textSize = chosenSize * useWindowDimensions().fontScale;
  const label = t('editor.text');
  useEffect(
    () => post({ kind: 'appearance', isDark, wraps, textSize, label }),
    [post, hostKey, isDark, wraps, textSize, label],
  );

  const hasHelper = useHasHelper();
  useEffect(() => {
    function show() {
      const work = editing.state.getState();
      if (!work) return;
      const { revision, base, edits, file } = work;
      const text = withoutBom(base);
      post({ kind: 'open', revision, text, edits, path: file.path, isReadOnly: file.isLocked || !hasHelper });
      if (line !== undefined && revision === 1) post({ kind: 'goToLine', line, focus: false });
    }
    show();
    return editing.state.subscribe((work, before) => work?.revision !== before?.revision && show());
  }, [post, hostKey, editing, line, hasHelper]);

  return { ...page, matches };
}

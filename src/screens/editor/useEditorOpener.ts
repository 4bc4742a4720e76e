import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { usePanelGetter } from '../../hooks/panel/useServer';
import type { FileEntry } from '../../panel/files/listing';
import { readAhead } from '../../state/editor/readAhead';
import { useServerNavigation } from '../routes';

/** Long enough for the screen's own rows to be drawn first. */
const PRELOAD_AFTER_MS = 600;

/**
 * For a screen from which files are opened. Starting a web view takes longer than reading a small file, so
 * an editor without a file waits out of sight.
 */
export function useEditorOpener() {
  const navigation = useServerNavigation();
  const getPanel = usePanelGetter();

  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => navigation.preload('Editor', { path: '' }), PRELOAD_AFTER_MS);
      return () => clearTimeout(timer);
    }, [navigation]),
  );

  return (entry: FileEntry, line?: number) => {
    readAhead(getPanel(), entry);
    setTimeout(() => navigation.navigate('Editor', { path: entry.path, line }));
  };
}

import { setStringAsync } from 'expo-clipboard';
import { useStore } from 'zustand';

import { Fab } from '../../components/Fab';
import { useToast } from '../../hooks/app/useToast';
import { useText } from '../../locales/useText';
import type { TerminalProps } from './props';

export function CopySelection({ terminal: { session, post } }: TerminalProps) {
  const t = useText();
  const toast = useToast();
  const selection = useStore(session.state, (state) => state.selection);

  async function copy() {
    if (!(await setStringAsync(selection))) throw new Error(t('errors.failed'));
    post({ type: 'deselect' });
    toast.show(t('terminal.copied', { count: selection.split('\n').length }));
  }

  if (selection === '') return null;
  return (
    <Fab
      showsLabel
      icon="content-copy"
      label={t('common.copy')}
      onPress={() => void copy().catch(toast.failure)}
    />
  );
}

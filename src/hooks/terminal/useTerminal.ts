import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { useText } from '../../locales/useText';
import { html } from '../../pages/generated/terminal';
import { fromTerminalPage, type FromTerminalPage, type ToTerminalPage } from '../../pages/terminal/messages';
import { usePage } from '../app/usePage';
import { useRuntime } from '../app/useRuntime';
import { useServer } from '../panel/useServer';
import { createTerminal, type Terminal } from '../../state/terminal/terminal';
import { useTextSize } from './useTextSize';

/** Connects once, on the first visit, and closes with the dashboard or when the app goes to the background. */
export function useTerminal() {
  const t = useText();
  const runtime = useRuntime();
  const { id } = useServer();
  const { size } = useTextSize();
  const { post, ...page } = usePage<ToTerminalPage, FromTerminalPage>({
    html,
    label: t('terminal.output'),
    messages: fromTerminalPage,
    onMessage: (message) =>
      message.type === 'tapped' ? Keyboard.dismiss() : terminal.session.onPageMessage(message),
    onRestart: () => terminal.session.onPageRestart(),
  });
  const [terminal] = useState<Terminal>(() => createTerminal(runtime, id, post));

  useEffect(() => post({ type: 'textSize', size }), [post, size, page.hostKey]);

  useEffect(() => {
    const { access, session } = terminal;
    let isWanted = true;
    void access.loaded.then(() => isWanted && access.connect());
    const unsubscribe = focusManager.subscribe(
      (isForeground) => isForeground || runtime.sheets.isOpen() || session.close('background'),
    );
    return () => {
      isWanted = false;
      unsubscribe();
      session.close('closed');
    };
  }, [terminal, runtime]);

  return { terminal, ...page };
}

import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { useDialog } from '../../components/DialogHost';
import { OverflowMenu } from '../../components/OverflowMenu';
import { useToast } from '../../hooks/app/useToast';
import { useApiKeyShell } from '../../hooks/terminal/useApiKeyShell';
import { useTextSize } from '../../hooks/terminal/useTextSize';
import { useText } from '../../locales/useText';
import { CommandsDialog } from './CommandsDialog';
import type { LeadsToLogin } from './props';

export function TerminalMenu({ terminal, onLogIn }: LeadsToLogin) {
  const { session, access, typing, post } = terminal;
  const t = useText();
  const toast = useToast();
  const dialog = useDialog();
  const apiKeyShell = useApiKeyShell(terminal);
  const { larger, smaller } = useTextSize();
  const isConnected = useStore(session.state, (state) => state.phase === 'connected');
  const hasOutput = useStore(session.state, (state) => state.hasHadShell);
  const isDirect = useStore(typing.state, (state) => state.isDirect);
  const user = useStore(access.state, (state) => state.login?.user);
  const isKeyboardOpen = useKeyboardState((keyboard) => keyboard.isVisible);

  return (
    <OverflowMenu
      actions={[
        hasOutput && {
          label: t('terminal.commands.title'),
          icon: 'star-outline',
          onPress: () => dialog.open(<CommandsDialog onChoose={typing.replace} />),
        },
        isConnected && {
          label: t(isDirect ? 'terminal.direct.off' : 'terminal.direct.on'),
          icon: isDirect ? 'console-line' : 'keyboard-outline',
          onPress: () => typing.setDirect(!isDirect),
        },
        isKeyboardOpen && {
          label: t('terminal.hideKeyboard'),
          icon: 'keyboard-close',
          onPress: Keyboard.dismiss,
        },
        hasOutput && {
          label: t('terminal.selectAll'),
          icon: 'select-all',
          onPress: () => post({ type: 'selectAll' }),
        },
        hasOutput && { label: t('terminal.largerText'), icon: 'format-font-size-increase', ...larger },
        hasOutput && { label: t('terminal.smallerText'), icon: 'format-font-size-decrease', ...smaller },
        { label: t('terminal.login.title'), icon: 'key-outline', onPress: onLogIn },
        apiKeyShell && { ...apiKeyShell, icon: 'api' },
        user !== undefined && {
          label: t('terminal.login.forget'),
          icon: 'key-remove',
          onPress: () =>
            void access
              .forget()
              .then(() => toast.show(t('terminal.login.forgotten', { user }), apiKeyShell), toast.failure),
        },
        isConnected && {
          label: t('terminal.disconnect'),
          icon: 'lan-disconnect',
          destructive: true,
          onPress: () => session.close('closed'),
        },
      ]}
    />
  );
}

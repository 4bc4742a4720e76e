import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AfterFirstFrame } from '../../components/AfterFirstFrame';
import { Badge } from '../../components/Badge';
import { useDialog } from '../../components/DialogHost';
import { Screen } from '../../components/screen/Screen';
import { useTerminal } from '../../hooks/terminal/useTerminal';
import { useText } from '../../locales/useText';
import { terminalColors } from '../../styles/terminalColors';
import { useServerNavigation, type ServerScreenProps } from '../routes';
import { CopySelection } from './CopySelection';
import { InputBar } from './InputBar';
import { LoginDialog } from './LoginDialog';
import { NoShell } from './NoShell';
import { TerminalMenu } from './TerminalMenu';

const tones = { connecting: 'warning', connected: 'good', disconnected: 'muted' } as const;

export function TerminalScreen({ route }: ServerScreenProps<'Terminal'>) {
  const t = useText();
  const dialog = useDialog();
  const navigation = useServerNavigation();
  const { terminal, PageHost, hostKey, hostProps } = useTerminal();
  const { session, access } = terminal;
  const phase = useStore(session.state, (state) => state.phase);
  const hasHadShell = useStore(session.state, (state) => state.hasHadShell);
  const needsConsent = useStore(access.state, (state) => state.needsConsent);
  const logIn = () => dialog.open(<LoginDialog terminal={terminal} />);
  const folder = route.params?.folder;
  const showsOutput = hasHadShell && !needsConsent;

  useEffect(() => {
    if (folder === undefined) return;
    navigation.setParams({ folder: undefined });
    session.wantFolder(folder);
    if (session.state.getState().phase === 'disconnected') access.connect();
  }, [folder, navigation, session, access]);

  return (
    <Screen
      wide
      title={t('navigation.terminal')}
      badge={phase !== 'idle' && <Badge label={t(`terminal.phases.${phase}`)} tone={tones[phase]} />}
      actions={<TerminalMenu terminal={terminal} onLogIn={logIn} />}
      fab={<CopySelection terminal={terminal} />}
      // The socket leaves first, and the keys are built while it opens.
      footer={
        (showsOutput || phase === 'connecting') && (
          <AfterFirstFrame>
            <InputBar terminal={terminal} onLogIn={logIn} />
          </AfterFirstFrame>
        )
      }
    >
      <View style={styles.output}>
        <PageHost key={hostKey} {...hostProps} />
      </View>
      {!showsOutput && <NoShell terminal={terminal} onLogIn={logIn} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ output: { flex: 1, backgroundColor: terminalColors.background } });

import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { useIsConnected } from '../../hooks/app/useLink';
import { useStartChange } from '../../hooks/panel/useChanges';
import { panelRestart } from '../../state/servers/restarts';
import { mayBeAtPrompt } from '../../state/terminal/session';
import { useText } from '../../locales/useText';
import { callsForLogin, type CloseReason } from '../../panel/terminal/closeReasons';
import { usePalette } from '../../styles/theme';
import { radius, space } from '../../styles/tokens';
import { ApiKeyButton } from './ApiKeyButton';
import type { LeadsToLogin, TerminalProps } from './props';

export function ReconnectBanner({
  terminal,
  closeReason,
  onLogIn,
}: LeadsToLogin & { closeReason: CloseReason }) {
  const { session, access } = terminal;
  const t = useText();
  const palette = usePalette();
  const isOnline = useIsConnected();
  const isConnecting = useStore(session.state, (state) => state.phase === 'connecting');
  return (
    <View role="alert" style={[styles.banner, { backgroundColor: palette.tint.accent }]}>
      {isConnecting ? (
        <Row
          icon="lan-pending"
          title={t('terminal.opening')}
          badge={<ActivityIndicator aria-hidden color={palette.icon} />}
        />
      ) : (
        <Row
          wraps
          icon="lan-disconnect"
          title={t('terminal.reconnect')}
          detail={closeReason.message}
          badge={<Icon name="refresh" tone={isOnline ? 'icon' : 'disabled'} />}
          controls={null}
          disabled={!isOnline}
          onPress={callsForLogin(closeReason) ? onLogIn : access.connect}
        />
      )}
      {!isConnecting && <ApiKeyButton terminal={terminal} variant="text" />}
    </View>
  );
}

export function ShellNotices({ terminal: { session, typing } }: TerminalProps) {
  const t = useText();
  const start = useStartChange();
  const wouldStopPanel = useStore(typing.state, (state) => state.wouldStopPanel);
  const folder = useStore(session.state, (state) => state.folder);
  const isJoined = useStore(session.state, (state) => state.isJoined);
  const mayEnter = useStore(session.state, mayBeAtPrompt);
  const isStarting = useStore(session.state, (state) => state.isUntouched && state.screen.line === '');
  return (
    <>
      {isJoined && <Notice tone="warning" text={t('terminal.joined')} style={styles.notice} />}
      {wouldStopPanel && (
        <Notice tone="warning" text={t('terminal.stopsPanel')} style={styles.notice}>
          <Button variant="text" label={t('terminal.sendAnyway')} onPress={() => void typing.sendAnyway()} />
          <Button
            variant="text"
            writes
            label={t('restart.panel.title')}
            onPress={() => void start(panelRestart(), { onSent: () => typing.replace('') })}
          />
        </Notice>
      )}
      {folder !== null && !isStarting && (
        <Notice icon="folder-outline" text={t('terminal.folder.waiting', { folder })} style={styles.notice}>
          <Button variant="text" label={t('common.dismiss')} onPress={() => session.wantFolder(null)} />
          <Button
            variant="text"
            label={t('terminal.folder.action')}
            disabled={!mayEnter}
            onPress={session.enterFolder}
          />
        </Notice>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { margin: space.sm, borderRadius: radius.field, overflow: 'hidden' },
  notice: { marginHorizontal: space.sm, marginTop: space.sm },
});

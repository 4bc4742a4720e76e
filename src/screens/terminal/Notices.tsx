import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { useIsConnected } from '../../hooks/app/useLink';
import { mayBeAtPrompt } from '../../state/terminal/session';
import { useText } from '../../locales/useText';
import { callsForLogin, type CloseReason } from '../../panel/terminal/closeReasons';
import { usePalette } from '../../styles/theme';
import { radius, space } from '../../styles/tokens';
import type { LeadsToLogin, TerminalProps } from './props';

export function ReconnectBanner({
  terminal: { session, access },
  closeReason,
  onLogIn,
}: LeadsToLogin & { closeReason: CloseReason }) {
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
    </View>
  );
}

export function ShellNotices({ terminal: { session } }: TerminalProps) {
  const t = useText();
  const folder = useStore(session.state, (state) => state.folder);
  const isJoined = useStore(session.state, (state) => state.isJoined);
  const mayEnter = useStore(session.state, mayBeAtPrompt);
  const isStarting = useStore(session.state, (state) => state.isUntouched && state.screen.line === '');
  return (
    <>
      {isJoined && <Notice tone="warning" text={t('terminal.joined')} style={styles.notice} />}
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

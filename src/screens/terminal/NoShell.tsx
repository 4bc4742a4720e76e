import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/list/EmptyState';
import { Text } from '../../components/Text';
import { useIsConnected } from '../../hooks/app/useLink';
import { useText } from '../../locales/useText';
import { callsForLogin } from '../../panel/terminal/closeReasons';
import { layout } from '../../styles/layout';
import { terminalColors } from '../../styles/terminalColors';
import { usePalette } from '../../styles/theme';
import { space } from '../../styles/tokens';
import { ApiKeyButton } from './ApiKeyButton';
import type { LeadsToLogin } from './props';

/** Covers the empty output until there is a shell, and says what stands in the way of one. */
export function NoShell({ terminal, onLogIn }: LeadsToLogin) {
  const { session, access } = terminal;
  const t = useText();
  const cover = [StyleSheet.absoluteFill, { backgroundColor: usePalette().background }];
  const disabled = !useIsConnected();
  const needsConsent = useStore(access.state, (state) => state.needsConsent);
  const closeReason = useStore(session.state, (state) =>
    state.phase === 'disconnected' ? state.closeReason : null,
  );

  if (needsConsent) {
    return (
      <View style={cover}>
        <EmptyState
          icon="console"
          title={t('terminal.consent.title')}
          message={t('terminal.consent.message')}
        />
        <View style={[layout.wrap, layout.readable, styles.choices]}>
          <Button
            label={t('terminal.consent.action')}
            disabled={disabled}
            onPress={access.consent}
            style={styles.choice}
          />
          <Button
            variant="outlined"
            label={t('terminal.consent.other')}
            onPress={onLogIn}
            style={styles.choice}
          />
        </View>
      </View>
    );
  }
  if (!closeReason) {
    return (
      <View style={[StyleSheet.absoluteFill, styles.waiting]}>
        <ActivityIndicator aria-hidden color={terminalColors.cursor} />
        <Text style={styles.waitingText}>{t('terminal.opening')}</Text>
      </View>
    );
  }
  return (
    <View style={cover}>
      {callsForLogin(closeReason) ? (
        <EmptyState
          icon="key-outline"
          title={t('terminal.loginNeeded')}
          message={closeReason.message}
          action={{ label: t('terminal.enterLogin'), onPress: onLogIn }}
        />
      ) : (
        <EmptyState
          icon="lan-disconnect"
          tone="bad"
          title={t('terminal.notOpened')}
          message={closeReason.message}
          action={{ label: t('common.retry'), onPress: access.connect, disabled }}
        />
      )}
      <ApiKeyButton terminal={terminal} variant="outlined" style={styles.otherWay} />
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { paddingHorizontal: space.lg, paddingBottom: space.md },
  choice: { flexGrow: 1, flexBasis: 240 },
  otherWay: { alignSelf: 'center', marginBottom: space.lg },
  waiting: { alignItems: 'center', justifyContent: 'center', gap: space.md },
  waitingText: { color: terminalColors.white },
});

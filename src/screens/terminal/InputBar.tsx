import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useIsLow } from '../../components/screen/useIsLow';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import { CommandLine } from './CommandLine';
import type { LeadsToLogin } from './props';
import { ReconnectBanner, ShellNotices } from './Notices';
import { TerminalKeys } from './TerminalKeys';

export function InputBar({ terminal, onLogIn }: LeadsToLogin) {
  const closeReason = useStore(terminal.session.state, (state) =>
    state.hasHadShell ? state.closeReason : null,
  );
  // On its side, a phone has height for only one row above its keyboard.
  const isLow = useIsLow();

  return (
    <View>
      {closeReason ? (
        <ReconnectBanner terminal={terminal} closeReason={closeReason} onLogIn={onLogIn} />
      ) : (
        <ShellNotices terminal={terminal} />
      )}
      <View style={isLow ? styles.beside : styles.stacked}>
        {!closeReason && (
          <View style={isLow && layout.fill}>
            <TerminalKeys terminal={terminal} />
          </View>
        )}
        <View style={isLow && layout.fill}>
          <CommandLine terminal={terminal} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stacked: { paddingBottom: space.sm },
  beside: { flexDirection: 'row', alignItems: 'center' },
});

import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { useDialog } from '../../components/DialogHost';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsConnected } from '../../hooks/app/useLink';
import { useStatus } from '../../hooks/servers/useServers';
import { useText } from '../../locales/useText';
import { isBlocking } from '../../panel/client/problem';
import type { Server } from '../../storage/servers';
import { layout } from '../../styles/layout';
import { usePalette } from '../../styles/theme';
import { space, TOUCH_TARGET } from '../../styles/tokens';
import { useFleetNavigation } from '../routes';
import { ProblemDialog } from './ProblemDialog';
import { TryAgainButton } from './TryAgainButton';

/** Why a server is not online, with the way to the whole explanation. */
export function CardProblem({ server }: { server: Server }) {
  const t = useText();
  const borderColor = usePalette().line;
  const navigation = useFleetNavigation();
  const problem = useStatus(server.id, 'problem');
  const dialog = useDialog();
  if (!useIsConnected() || !problem) return null;
  const needsUser = isBlocking(problem);

  return (
    <View style={[styles.problem, { borderColor }]}>
      <Touchable onPress={() => dialog.open(<ProblemDialog server={server} />)} style={styles.cause}>
        <Text tone={needsUser ? 'bad' : 'muted'} style={layout.fill}>
          {t(`problems.${problem.cause}.title`)}
        </Text>
        <Icon name="chevron-right" tone="muted" size={20} />
      </Touchable>
      {needsUser && (
        <View style={styles.buttons}>
          <Button
            variant="outlined"
            label={t('common.edit')}
            onPress={() => navigation.navigate('ServerForm', { serverId: server.id })}
          />
          <TryAgainButton server={server} variant="outlined" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  problem: { borderTopWidth: 1 },
  cause: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
    paddingLeft: space.lg,
    paddingRight: space.md,
    paddingVertical: space.sm,
  },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.sm,
    padding: space.md,
    paddingTop: 0,
  },
});

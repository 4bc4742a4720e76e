import { StyleSheet, View } from 'react-native';

import { OverflowMenu } from '../../components/OverflowMenu';
import { Meter } from '../../components/Meter';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useToggle } from '../../components/useToggle';
import { useIsChanging, useStartChange } from '../../hooks/panel/useChanges';
import { processKill } from '../../state/processes/changes';
import { processTarget } from '../../state/targets';
import { useText } from '../../locales/useText';
import { isVital, type Process } from '../../panel/processes/processes';
import { space } from '../../styles/tokens';
import { joinFacts } from '../../utils/joinFacts';
import { toneOf } from '../servers/readings';

export function ProcessRow({ process, percent }: { process: Process; percent: number }) {
  const t = useText();
  const start = useStartChange();
  const { name, pid, user } = process;
  const menu = useToggle();
  const isProtected = isVital(process);

  return (
    <Row
      icon={isProtected ? 'shield-outline' : 'application-cog-outline'}
      title={name}
      busy={useIsChanging(processTarget(process))}
      detail={joinFacts([`PID ${pid}`, user, isProtected && t('processes.protected')])}
      badge={
        <View style={styles.use}>
          <Text mono strong style={styles.figure}>{`${percent.toFixed(1)}%`}</Text>
          <Meter percent={percent} tone={toneOf(percent, true)} />
        </View>
      }
      onPress={menu.turnOn}
      controls={
        <OverflowMenu
          name={name}
          toggle={menu}
          actions={[
            {
              label: t('processes.end.action'),
              icon: 'close-octagon-outline',
              destructive: true,
              writes: true,
              disabled: isProtected,
              onPress: () => start(processKill(process)),
            },
          ]}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ use: { minWidth: 60, gap: space.xs }, figure: { textAlign: 'right' } });

import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useText } from '../../locales/useText';
import type { Application } from '../../panel/applications/list';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import { kindIcons } from './ApplicationRow';
import { StateBadge } from './StateBadge';
import { useApplicationActions } from './useApplicationActions';

export function ApplicationCard({ application }: { application: Application }) {
  const { kind, version, state, pid } = application;
  const t = useText();
  const actions = useApplicationActions(application).filter(({ command }) => command !== 'reload');

  return (
    <Card style={layout.margins}>
      <View style={layout.row}>
        <Icon name={kindIcons[kind]} />
        <Text variant="title" strong style={layout.fill}>
          {t(`applications.kind.${kind}`)}
        </Text>
        <StateBadge application={application} />
      </View>
      <View style={styles.facts}>
        {version !== '' && <Fact mono label={t('applications.version')} value={version} />}
        {state === 'running' && pid !== undefined && <Fact mono label="PID" value={String(pid)} />}
      </View>
      <View style={layout.wrap}>
        {actions.map(({ command, ...action }) => (
          <Button
            key={command}
            {...action}
            variant={command === 'start' && state === 'stopped' ? 'filled' : 'outlined'}
            style={styles.button}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: { ...layout.wrap, columnGap: space.xxl },
  button: { flexGrow: 1 },
});

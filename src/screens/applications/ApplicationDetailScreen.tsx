import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { CodeBlock } from '../../components/CodeBlock';
import { EmptyState } from '../../components/list/EmptyState';
import { Loaded } from '../../components/list/Loaded';
import { Row } from '../../components/Row';
import { Screen } from '../../components/screen/Screen';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { useApplications } from '../../hooks/applications/useApplications';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import { useRefresh } from '../../hooks/panel/useRefresh';
import { useText } from '../../locales/useText';
import type { ApplicationRef } from '../../panel/applications/control';
import { applicationLogQuery } from '../../state/applications/queries';
import { queryKeys } from '../../state/queryKeys';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import { useServerNavigation, type ServerScreenProps } from '../routes';
import { ApplicationCard } from './ApplicationCard';
import { ConfigRows } from './ConfigRows';

const LAST_LINES = 5;
const LONGEST_LINE = 240;

function LogEnd(application: ApplicationRef) {
  const t = useText();
  const navigation = useServerNavigation();
  const log = usePanelQuery(applicationLogQuery(application.id));
  const shortened = (line: string) => (line.length > LONGEST_LINE ? `${line.slice(0, LONGEST_LINE)}…` : line);

  return (
    <Loaded query={log}>
      {(lines) =>
        lines?.length ? (
          <>
            <Card style={styles.log}>
              <CodeBlock>{lines.slice(-LAST_LINES).map(shortened).join('\n')}</CodeBlock>
            </Card>
            <Row
              icon="text-box-search-outline"
              title={t('applications.log.open')}
              detail={t('applications.log.lines', { count: lines.length })}
              onPress={() => navigation.navigate('ApplicationLog', application)}
            />
          </>
        ) : (
          <Text tone="muted" style={layout.margins}>
            {t(lines ? 'applications.log.empty' : 'applications.log.none')}
          </Text>
        )
      }
    </Loaded>
  );
}

export function ApplicationDetailScreen({ route }: ServerScreenProps<'ApplicationDetail'>) {
  const { id, name } = route.params;
  const t = useText();
  const applications = useApplications();
  const refresh = useRefresh(queryKeys.applications);
  const application = applications.data?.find((one) => one.id === id);

  return (
    <Screen title={name} onRefresh={refresh}>
      <Loaded query={applications}>
        {() =>
          application ? (
            <ScrollBody onRefresh={refresh}>
              <ApplicationCard application={application} />
              <ConfigRows application={application} />
              <SectionTitle>{t('applications.log.title')}</SectionTitle>
              <LogEnd id={id} name={name} />
            </ScrollBody>
          ) : (
            <EmptyState icon="apps" title={t('applications.gone', { name })} />
          )
        }
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ log: { ...layout.margins, marginVertical: space.xs, padding: space.xs } });

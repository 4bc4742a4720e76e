import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CopyButton } from '../../components/CopyButton';
import { EmptyState } from '../../components/list/EmptyState';
import { Loaded } from '../../components/list/Loaded';
import { OverflowMenu } from '../../components/OverflowMenu';
import { Screen } from '../../components/screen/Screen';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { Text } from '../../components/Text';
import { useIsChanging } from '../../hooks/panel/useChanges';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import { useText } from '../../locales/useText';
import type { NodeProject } from '../../panel/sites/nodeProjects';
import type { Site } from '../../panel/sites/sites';
import { nodeLogQuery, nodeProjectsQuery } from '../../state/sites/queries';
import { siteTarget } from '../../state/targets';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import { errorMessage } from '../../utils/errorMessage';
import { joinFacts } from '../../utils/joinFacts';
import { useSiteActions } from './useSiteActions';
import { statusBadge, summarise } from './wording';

const SHOWN_LINES = 100;

function ProjectCard({ site, project: { status, ports, user } }: { site: Site; project: NodeProject }) {
  const t = useText();
  const actions = useSiteActions();
  const isChanging = useIsChanging(siteTarget(site));
  const facts = [
    ports.length > 0 && t('sites.domains.port', { port: ports.join(', ') }),
    user && t('sites.node.user', { user }),
  ];
  return (
    <Card>
      <View style={layout.wrap}>
        <Badge {...statusBadge(status)} />
        <Text variant="caption" tone="muted">
          {joinFacts(facts)}
        </Text>
      </View>
      <Text mono selectable variant="caption" tone="muted">
        {site.path}
      </Text>
      <View style={layout.wrap}>
        {actions.ofNodeProject(site, status).map((action) => (
          <Button
            key={action.label}
            variant="outlined"
            {...action}
            loading={isChanging}
            style={styles.button}
          />
        ))}
        <Button
          variant="outlined"
          {...actions.files(site)}
          spokenLabel={t('sites.filesOfSite')}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

export function NodeProjectDetail({ site }: { site: Site }) {
  const t = useText();
  const actions = useSiteActions();
  const projects = usePanelQuery(nodeProjectsQuery);
  const log = usePanelQuery(nodeLogQuery(site));
  const refresh = () => Promise.all([projects.refetch(), log.refetch()]);

  function renderBody(all: NodeProject[]) {
    const project = all.find(({ name }) => name === site.name);
    if (!project) return <EmptyState icon="web-off" tone="muted" title={t('sites.gone')} />;
    return (
      <ScrollBody onRefresh={refresh} contentStyle={[layout.margins, layout.stack, styles.body]}>
        <ProjectCard site={site} project={project} />
        <Card>
          <View style={layout.spread}>
            <Text role="heading" variant="title" strong>
              {t('sites.node.log', { count: SHOWN_LINES })}
            </Text>
            {!!log.data && <CopyButton label={t('sites.node.copyLog')} text={log.data} />}
          </View>
          {log.data ? (
            <Text mono selectable variant="caption">
              {log.data.split('\n').slice(-SHOWN_LINES).join('\n')}
            </Text>
          ) : (
            <Text tone="muted">
              {log.error ? errorMessage(log.error) : summarise(log, () => t('sites.node.emptyLog'))}
            </Text>
          )}
        </Card>
      </ScrollBody>
    );
  }

  return (
    <Screen
      title={site.label}
      subtitle={t('sites.node.kind')}
      onRefresh={refresh}
      actions={<OverflowMenu actions={[actions.terminal(site)]} />}
    >
      <Loaded query={projects}>{renderBody}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { paddingTop: space.xs }, button: { flexGrow: 1 } });

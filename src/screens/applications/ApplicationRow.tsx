import { OverflowMenu } from '../../components/OverflowMenu';
import { Row } from '../../components/Row';
import { useFetchAhead } from '../../hooks/panel/useFetchAhead';
import { useText } from '../../locales/useText';
import type { Application } from '../../panel/applications/list';
import { applicationLogQuery } from '../../state/applications/queries';
import { joinFacts } from '../../utils/joinFacts';
import { useServerNavigation } from '../routes';
import { StateBadge } from './StateBadge';
import { useApplicationActions } from './useApplicationActions';

export const kindIcons = {
  web: 'web',
  database: 'database-outline',
  php: 'language-php',
  ftp: 'folder-network-outline',
  cache: 'lightning-bolt-outline',
} as const;

export function ApplicationRow({ application }: { application: Application }) {
  const { id, kind, name, version } = application;
  const t = useText();
  const navigation = useServerNavigation();
  const fetchAhead = useFetchAhead();
  const actions = useApplicationActions(application);

  return (
    <Row
      icon={kindIcons[kind]}
      title={name}
      detail={joinFacts([t(`applications.kind.${kind}`), version])}
      badge={<StateBadge application={application} />}
      onPress={() =>
        fetchAhead.thenOpen([applicationLogQuery(id)], () =>
          navigation.navigate('ApplicationDetail', { id, name }),
        )
      }
      controls={<OverflowMenu name={name} actions={actions} />}
    />
  );
}

import { stoppedApplicationsQuery } from '../../state/applications/queries';
import { useConcernQuery } from '../../hooks/overview/useConcerns';
import { useServer } from '../../hooks/panel/useServer';
import { useFromSnapshot } from '../../hooks/servers/useServers';
import { t } from '../../locales';
import { fullDisks } from '../../panel/system/usage';
import { formatPercent } from '../../utils/sizes';
import { StartButton } from '../applications/StartButton';
import { useServerNavigation } from '../routes';
import type { Concern } from './concern';

export function useDiskConcerns(): Concern[] | undefined {
  const navigation = useServerNavigation();
  const disks = useFromSnapshot(useServer().id, (snapshot) => snapshot.disks);
  return (
    disks &&
    fullDisks({ disks }).map(({ path, usedPct }) => ({
      subject: path,
      state: formatPercent(usedPct),
      icon: 'harddisk',
      iconTone: 'bad',
      title: t('overview.attention.disk', { path, percent: formatPercent(usedPct) }),
      onPress: () => navigation.navigate('Files', { path }),
    }))
  );
}

export function useStoppedConcerns(isDue: boolean): Concern[] | undefined {
  const navigation = useServerNavigation();
  return useConcernQuery(stoppedApplicationsQuery, isDue)?.map((application) => ({
    subject: application.id,
    state: 'stopped',
    icon: 'alert-circle-outline',
    iconTone: 'bad',
    title: t('overview.attention.stopped', { name: application.name }),
    remedy: <StartButton application={application} />,
    onPress: () => navigation.navigate('Applications'),
  }));
}

import { Row } from '../../components/Row';
import { firstReads } from '../../state/firstReads';
import { useFetchAhead } from '../../hooks/panel/useFetchAhead';
import { useText } from '../../locales/useText';
import { useServerNavigation } from '../routes';

const icons = {
  Databases: 'database-outline',
  FtpAccounts: 'folder-network-outline',
  Tasks: 'calendar-clock-outline',
  Applications: 'apps',
  Processes: 'chip',
  DiskUsage: 'harddisk',
  Monitoring: 'chart-line',
  Logs: 'text-box-outline',
  Firewall: 'shield-outline',
} as const;

export function DestinationRow({ to }: { to: keyof typeof icons }) {
  const t = useText();
  const navigation = useServerNavigation();
  const fetchAhead = useFetchAhead();
  return (
    <Row
      icon={icons[to]}
      title={t(`more.${to}.title`)}
      detail={t(`more.${to}.about`)}
      onPress={() => fetchAhead.thenOpen(firstReads[to](), () => navigation.navigate(to))}
    />
  );
}

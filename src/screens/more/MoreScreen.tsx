import { Row } from '../../components/Row';
import { Screen } from '../../components/screen/Screen';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { SectionTitle } from '../../components/SectionTitle';
import { useText } from '../../locales/useText';
import { useServerActions } from '../servers/useServerActions';
import { DestinationRow } from './DestinationRow';

export function MoreScreen() {
  const t = useText();
  const serverActions = useServerActions();
  return (
    <Screen title={t('navigation.more')}>
      <ScrollBody>
        <SectionTitle>{t('more.data')}</SectionTitle>
        <DestinationRow to="Databases" />
        <DestinationRow to="FtpAccounts" />
        <DestinationRow to="Tasks" />
        <SectionTitle>{t('more.system')}</SectionTitle>
        <DestinationRow to="Applications" />
        <DestinationRow to="Processes" />
        <DestinationRow to="DiskUsage" />
        <DestinationRow to="Monitoring" />
        <DestinationRow to="Logs" />
        <DestinationRow to="Firewall" />
        <SectionTitle>{t('more.server')}</SectionTitle>
        {serverActions.map(({ label, ...action }) => (
          <Row key={label} title={label} controls={null} {...action} />
        ))}
      </ScrollBody>
    </Screen>
  );
}

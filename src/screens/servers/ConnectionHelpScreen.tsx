import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { CopyField } from '../../components/CopyField';
import { Row } from '../../components/Row';
import { Screen } from '../../components/screen/Screen';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { SectionTitle } from '../../components/SectionTitle';
import { useText } from '../../locales/useText';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';

const FINGERPRINT_COMMAND =
  'openssl x509 -noout -sha256 -fingerprint -in /www/server/panel/ssl/certificate.pem';

const icons = {
  api: 'key-outline',
  whitelist: 'ip-network-outline',
  fingerprint: 'certificate-outline',
  vpn: 'shield-check-outline',
  range: 'arrow-expand-horizontal',
  anyone: 'alert-outline',
} as const;

export function ConnectionHelpScreen() {
  const t = useText();
  const topic = (name: keyof typeof icons) => (
    <Row wraps icon={icons[name]} title={t(`help.${name}.title`)} detail={t(`help.${name}.advice`)} />
  );

  return (
    <Screen title={t('help.title')}>
      <ScrollBody>
        <SectionTitle>{t('help.steps')}</SectionTitle>
        {topic('api')}
        {topic('whitelist')}
        {topic('fingerprint')}
        <Card style={styles.command}>
          <CopyField label={t('help.command')} value={FINGERPRINT_COMMAND} />
        </Card>
        <SectionTitle>{t('help.changing')}</SectionTitle>
        {topic('vpn')}
        {topic('range')}
        {topic('anyone')}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ command: { ...layout.margins, padding: space.xs } });

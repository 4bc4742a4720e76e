import { View } from 'react-native';

import { Card } from '../../components/Card';
import { CopyButton } from '../../components/CopyButton';
import { CopyField } from '../../components/CopyField';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useServer } from '../../hooks/panel/useServer';
import { useText } from '../../locales/useText';
import { LOCALHOST } from '../../panel/databases/rules';
import { hostOf } from '../../panel/servers/address';
import type { Login, LoginKind } from '../../panel/sites/newSite';
import { layout } from '../../styles/layout';

export const loginIcons = { database: 'database-outline', ftp: 'folder-network-outline' } as const;

export function LoginCard({ kind, login }: { kind: LoginKind; login: Login }) {
  const t = useText();
  const { baseUrl } = useServer();
  const title = t(`sites.${kind}.title`);
  const host = t('sites.host', { host: kind === 'database' ? LOCALHOST : hostOf(baseUrl) });
  const [nameLabel, passwordLabel] = [t(`sites.${kind}.name`), t(`sites.${kind}.password`)];

  return (
    <Card>
      <View style={layout.row}>
        <Icon name={loginIcons[kind]} />
        <View style={layout.fill}>
          <Text role="heading" variant="title" strong>
            {title}
          </Text>
          <Text selectable variant="caption" tone="muted">
            {host}
          </Text>
        </View>
        <CopyButton
          text={`${host}\n${nameLabel}: ${login.name}\n${passwordLabel}: ${login.password}`}
          label={t('common.copyAll')}
          spokenLabel={`${t('common.copyAll')}: ${title}`}
        />
      </View>
      <CopyField label={nameLabel} value={login.name} />
      <CopyField label={passwordLabel} value={login.password} secret />
    </Card>
  );
}

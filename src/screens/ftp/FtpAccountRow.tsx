import { memo } from 'react';

import { useDialog } from '../../components/DialogHost';
import { OverflowMenu, type MenuAction } from '../../components/OverflowMenu';
import { EnabledBadge } from '../../components/EnabledBadge';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { ftpDeletion, ftpSwitch } from '../../state/ftp/changes';
import { useIsChanging, useStartChange } from '../../hooks/panel/useChanges';
import { useText } from '../../locales/useText';
import type { FtpAccount } from '../../panel/ftp/accounts';
import { ftpTarget } from '../../state/targets';
import { useServerNavigation } from '../routes';
import { FtpConnectionDialog } from './FtpConnectionDialog';
import { FtpPasswordDialog } from './FtpPasswordDialog';

export const FtpAccountRow = memo(function FtpAccountRow({ account }: { account: FtpAccount }) {
  const { username, path, note, enabled } = account;
  const t = useText();
  const dialog = useDialog();
  const navigation = useServerNavigation();
  const start = useStartChange();
  const isChanging = useIsChanging(ftpTarget(account));
  const showConnection = () => dialog.open(<FtpConnectionDialog account={account} />);

  const changes: MenuAction[] = [
    {
      label: t(enabled ? 'ftp.disable.action' : 'ftp.enable.action'),
      icon: enabled ? 'pause-circle-outline' : 'check-circle-outline',
      onPress: () => start(ftpSwitch(account, !enabled)),
    },
    {
      label: t('ftp.password.action'),
      icon: 'key-outline',
      onPress: () => dialog.open(<FtpPasswordDialog account={account} />),
    },
    {
      label: t('common.edit'),
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('FtpForm', { account }),
    },
    {
      label: t('common.delete'),
      icon: 'trash-can-outline',
      destructive: true,
      onPress: () => start(ftpDeletion(account)),
    },
  ];
  const actions: MenuAction[] = [
    { label: t('ftp.connection'), icon: 'lan-connect', onPress: showConnection },
    ...changes.map((change) => ({ ...change, writes: true, disabled: isChanging })),
  ];

  return (
    <Row
      icon="folder-account-outline"
      iconTone={enabled ? 'icon' : 'muted'}
      title={username}
      busy={isChanging}
      detail={
        <>
          <Text mono oneLine variant="caption" tone="muted">
            {path}
          </Text>
          {note !== '' && (
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {note}
            </Text>
          )}
        </>
      }
      titleBadge={<EnabledBadge isEnabled={enabled} isChanging={isChanging} />}
      onPress={showConnection}
      controls={<OverflowMenu name={username} actions={actions} />}
    />
  );
});

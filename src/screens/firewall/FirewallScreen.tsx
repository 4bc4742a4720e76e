import { useState } from 'react';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { useDialog } from '../../components/DialogHost';
import { Fab } from '../../components/Fab';
import { EmptyState } from '../../components/list/EmptyState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { Segments } from '../../components/Segments';
import { useText } from '../../locales/useText';
import { hasCode } from '../../panel/client/errors';
import { layout } from '../../styles/layout';
import { errorMessage } from '../../utils/errorMessage';
import { BlockDialog } from './BlockDialog';
import { BlockList } from './BlockList';
import { OpenPortDialog } from './OpenPortDialog';
import { PortList } from './PortList';
import { useFirewall } from './useFirewall';

const views = ['ports', 'blocked'] as const;
const MOST_WITHOUT_SEARCH = 10;

const total = (rules?: unknown[], more: unknown[] = []) => rules && rules.length + more.length;

export function FirewallScreen() {
  const t = useText();
  const dialog = useDialog();
  const firewall = useFirewall();
  const { state, ports, unlisted, addresses, siteBlocks, guarded, refetch } = firewall;
  const [view, setView] = useState<(typeof views)[number]>('ports');
  const [search, setSearch] = useState('');
  const retry = { label: t('common.retry'), onPress: () => void refetch() };

  if (!ports.data && hasCode(ports.error, 'unsupported')) {
    return (
      <Screen title={t('firewall.title')}>
        <EmptyState
          icon="shield-alert-outline"
          tone="muted"
          title={t('firewall.unsupported')}
          message={t('firewall.unsupportedHint')}
          action={{ ...retry, variant: 'outlined' }}
        />
      </Screen>
    );
  }

  const isOn = state.data?.isOn;
  const counts = {
    ports: isOn === false ? undefined : total(ports.data, unlisted.data),
    blocked: total(
      addresses.data?.filter(({ allows }) => !allows),
      siteBlocks.data,
    ),
  };
  const isSearchable = search !== '' || (counts[view] ?? 0) > MOST_WITHOUT_SEARCH;
  const add =
    view === 'ports'
      ? {
          label: t('firewall.open.action'),
          onPress: () => dialog.open(<OpenPortDialog guarded={guarded.data} />),
        }
      : { label: t('firewall.block.form'), onPress: () => dialog.open(<BlockDialog />) };
  const RuleList = view === 'ports' ? PortList : BlockList;

  return (
    <Screen
      title={t('firewall.title')}
      subtitle={state.data?.program}
      badge={
        isOn !== undefined && (
          <Badge label={t(isOn ? 'firewall.on' : 'firewall.off.badge')} tone={isOn ? 'good' : 'warning'} />
        )
      }
      search={isSearchable ? { label: t('firewall.search'), onSearch: setSearch } : undefined}
      onRefresh={refetch}
      fab={isOn !== false && <Fab {...add} writes />}
    >
      <View style={[layout.aboveContent, layout.stack]}>
        <Segments
          label={t('firewall.view')}
          choices={views.map((value) => ({
            value,
            label: `${t(`firewall.views.${value}`)} ${counts[value] ?? ''}`.trim(),
          }))}
          value={view}
          onChange={setView}
        />
        {state.error && !ports.error && (
          <Notice tone="warning" text={t('firewall.stateUnknown', { reason: errorMessage(state.error) })}>
            <Button {...retry} variant="text" />
          </Notice>
        )}
      </View>
      <RuleList firewall={firewall} search={search} />
    </Screen>
  );
}

import { Button } from '../../components/Button';
import { List } from '../../components/list/List';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useLocalPages } from '../../hooks/panel/useLocalPages';
import { useText } from '../../locales/useText';
import { matcherFor } from '../../panel/client/search';
import type { PortRule } from '../../panel/firewall/ports';
import { protectionOf } from '../../panel/firewall/protected';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import { errorMessage } from '../../utils/errorMessage';
import { portAppearance } from './portAppearance';
import { PortRow } from './PortRow';
import type { Firewall } from './useFirewall';

const rowOrder = ['ssh', 'panel', null];
/** Orders the rows until the real ports are known, so that they seldom move then. */
const usualPorts = { sshPorts: [22], panelPorts: [7800, 8888] };

export function PortList({ firewall, search }: { firewall: Firewall; search: string }) {
  const t = useText();
  const { state, ports, addresses, guarded, refetch } = firewall;
  const isSought = matcherFor(search);
  const rank = (rule: PortRule) =>
    rowOrder.indexOf(rule.allows ? protectionOf(rule, guarded.data ?? usualPorts) : null);
  const rules = ports.data
    ?.filter((rule) =>
      isSought([rule.ports, portAppearance(rule.ports).title, rule.source, rule.note].join(' ')),
    )
    .sort((one, other) => rank(one) - rank(other));
  const trusted = addresses.data?.filter((rule) => rule.allows && isSought(`${rule.address} ${rule.note}`));
  const listing = useLocalPages({ ...ports, refetch }, rules && [...rules, ...(trusted ?? [])]);

  return (
    <>
      {!guarded.data && guarded.error && (
        <Notice
          tone="warning"
          text={t('firewall.unchecked', { reason: errorMessage(guarded.error) })}
          style={layout.aboveContent}
        >
          <Button variant="text" label={t('common.retry')} onPress={() => void guarded.refetch()} />
        </Notice>
      )}
      <List
        query={listing}
        search={search}
        keyOf={({ id }) => id}
        renderRow={(rule) =>
          'ports' in rule ? (
            <PortRow rule={rule} guarded={guarded.data} />
          ) : (
            <Row
              icon="check-network-outline"
              title={t('firewall.allPorts')}
              detail={[t('firewall.only', { source: rule.address }), rule.note, t('firewall.setInPanel')]
                .filter(Boolean)
                .join(' · ')}
            />
          )
        }
        footer={
          state.data?.isOn && state.data.program === 'ufw' ? (
            <Text variant="caption" tone="muted" style={{ margin: space.lg }}>
              {t('firewall.unlisted')}
            </Text>
          ) : undefined
        }
        empty={
          state.data?.isOn === false
            ? {
                icon: 'shield-off-outline',
                tone: 'warning',
                title: t('firewall.off.title'),
                message: t('firewall.off.message'),
              }
            : { icon: 'lan', title: t('firewall.noPorts'), message: t('firewall.noPortsHint') }
        }
      />
    </>
  );
}

import { List } from '../../components/list/List';
import { Row } from '../../components/Row';
import { useLocalPages } from '../../hooks/panel/useLocalPages';
import { useText } from '../../locales/useText';
import { matcherFor } from '../../panel/client/search';
import type { PortRule } from '../../panel/firewall/ports';
import { protectionOf } from '../../panel/firewall/protected';
import { joinFacts } from '../../utils/joinFacts';
import { portAppearance } from './portAppearance';
import { PortRow } from './PortRow';
import { UnreadNotice } from './UnreadNotice';
import type { Firewall } from './useFirewall';

const rowOrder = ['ssh', 'panel', null];
/** Orders the rows until the real ports are known, so that they seldom move then. */
const usualPorts = { sshPorts: [22], panelPorts: [7800, 8888] };

export function PortList({ firewall, search }: { firewall: Firewall; search: string }) {
  const t = useText();
  const { state, ports, unlisted, addresses, guarded, refetch } = firewall;
  const isSought = matcherFor(search);
  const rank = (rule: PortRule) =>
    rowOrder.indexOf(rule.allows ? protectionOf(rule, guarded.data ?? usualPorts) : null);
  const rules = ports.data
    ?.concat((state.data?.isOn && unlisted.data) || [])
    .filter((rule) =>
      isSought([rule.ports, portAppearance(rule.ports).title, rule.source, rule.note].join(' ')),
    )
    .sort((one, other) => rank(one) - rank(other) || parseInt(one.ports, 10) - parseInt(other.ports, 10));
  const trusted = addresses.data?.filter((rule) => rule.allows && isSought(`${rule.address} ${rule.note}`));
  const listing = useLocalPages({ ...ports, refetch }, rules && [...rules, ...(trusted ?? [])]);

  return (
    <>
      <UnreadNotice query={guarded} text="firewall.unchecked" />
      {!guarded.error && <UnreadNotice query={unlisted} text="firewall.unlisted" />}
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
              detail={joinFacts([
                t('firewall.only', { source: rule.address }),
                rule.note,
                t('firewall.setInPanel'),
              ])}
            />
          )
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

import { Icon } from '../../components/Icon';
import { OverflowMenu } from '../../components/OverflowMenu';
import { Row } from '../../components/Row';
import { useIsChanging, useStartChange } from '../../hooks/panel/useChanges';
import { useText } from '../../locales/useText';
import type { PortRule } from '../../panel/firewall/ports';
import { protectionOf, type Protected } from '../../panel/firewall/protected';
import { portClosing } from '../../state/firewall/changes';
import { portTarget } from '../../state/targets';
import { joinFacts } from '../../utils/joinFacts';
import { portAppearance } from './portAppearance';

/** Until `guarded` is known, no rule can be closed. */
export function PortRow({ rule, guarded }: { rule: PortRule; guarded: Protected | undefined }) {
  const { ports, protocol, source, note, allows, isRemovable } = rule;
  const t = useText();
  const start = useStartChange();
  const isChanging = useIsChanging(portTarget(rule));
  const protection = allows && guarded ? protectionOf(rule, guarded) : null;
  const { icon, title } = portAppearance(ports, protection);
  const isLocked = protection !== null || !isRemovable;

  const facts = [
    t(`firewall.protocols.${protocol}`),
    allows && t(source ? 'firewall.only' : 'firewall.anyone', { source }),
    !allows && t(source ? 'firewall.deniedFor' : 'firewall.deniedForAll', { source }),
    rule.isIpv6Only && t('firewall.ipv6Only'),
    note,
    protection
      ? t('firewall.neededToConnect')
      : isLocked && t(allows ? 'firewall.setInShell' : 'firewall.setInPanel'),
  ];

  return (
    <Row
      icon={allows ? icon : 'cancel'}
      iconTone={allows ? 'icon' : 'muted'}
      title={title}
      detail={joinFacts(facts)}
      busy={isChanging}
      badge={isLocked && <Icon name="lock-outline" size={20} tone="muted" />}
      controls={
        !isLocked && (
          <OverflowMenu
            name={title}
            actions={[
              {
                label: t('firewall.close.action'),
                icon: 'close-network-outline',
                destructive: true,
                writes: true,
                disabled: !guarded || isChanging,
                onPress: () => void start(portClosing(rule)),
              },
            ]}
          />
        )
      }
    />
  );
}

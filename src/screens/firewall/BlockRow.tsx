import { Button } from '../../components/Button';
import { OverflowMenu } from '../../components/OverflowMenu';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Warning } from '../../components/Warning';
import { useIsChanging, useStartChange } from '../../hooks/panel/useChanges';
import { useText } from '../../locales/useText';
import type { AddressRule } from '../../panel/firewall/addresses';
import { addressBlock, addressUnblock } from '../../state/firewall/changes';
import { addressTarget } from '../../state/targets';
import { isIpv4 } from '../../utils/addresses';
import { joinFacts } from '../../utils/joinFacts';

export function BlockRow({ rule }: { rule: AddressRule }) {
  const { address, note, place, until, isWeak } = rule;
  const t = useText();
  const start = useStartChange();
  const isChanging = useIsChanging(addressTarget(rule));
  const change = { writes: true, disabled: isChanging };
  const unblock = {
    ...change,
    label: t('firewall.unblock.action'),
    onPress: () => void start(addressUnblock(rule)),
  };
  const facts =
    place === 'fail2ban'
      ? t('firewall.byFail2ban')
      : joinFacts([!isWeak && t('firewall.allPorts'), note, until && t('firewall.until', { time: until })]);

  const controls =
    isWeak && isIpv4(address) ? (
      <OverflowMenu
        name={address}
        actions={[
          {
            ...change,
            label: t('firewall.strengthen'),
            icon: 'cancel',
            onPress: () => void start(addressBlock({ address, note })),
          },
          { ...unblock, icon: 'lock-open-variant-outline' },
        ]}
      />
    ) : (
      <Button {...unblock} variant="text" spokenLabel={t('firewall.unblock.title', { address })} />
    );

  return (
    <Row
      wraps
      icon="cancel"
      title={address}
      maxTitleScale={1.5}
      busy={isChanging}
      detail={
        <>
          {facts !== '' && (
            <Text variant="caption" tone="muted" numberOfLines={2}>
              {facts}
            </Text>
          )}
          {isWeak && <Warning text={t(address.includes(':') ? 'firewall.weakIpv6' : 'firewall.weak')} />}
        </>
      }
      controls={place !== 'fail2ban' && controls}
    />
  );
}

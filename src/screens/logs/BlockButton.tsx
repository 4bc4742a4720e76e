import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Button, type ButtonProps } from '../../components/Button';
import { useToast } from '../../hooks/app/useToast';
import { useIsChanging, useStartChange } from '../../hooks/panel/useChanges';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import { useText } from '../../locales/useText';
import { hasCode } from '../../panel/client/errors';
import { visitorBlock } from '../../state/firewall/changes';
import { addressRulesQuery } from '../../state/firewall/queries';
import { addressTarget } from '../../state/targets';
import { space } from '../../styles/tokens';
import { isIpv4, networkContains, parseAddress } from '../../utils/addresses';
import { MINUTE_MS } from '../../utils/durations';

interface Props extends Pick<ButtonProps, 'variant' | 'icon'> {
  /** The one that connected, never a forwarded one. */
  address: string;
  siteName: string;
  /** Its requests name other visitors, as a proxy's do. */
  forwards: boolean;
}

export function BlockButton({ address, siteName, forwards, ...appearance }: Props) {
  const t = useText();
  const toast = useToast();
  const start = useStartChange();
  const loading = useIsChanging(addressTarget({ address }));
  const { data: rules, error } = usePanelQuery(addressRulesQuery, { staleTime: MINUTE_MS });

  if (!parseAddress(address)) return null;
  if (rules?.some((rule) => !rule.allows && !rule.isWeak && networkContains(rule.address, address))) {
    return (
      <View style={{ marginHorizontal: space.sm }}>
        <Badge label={t('firewall.blocked')} tone="muted" />
      </View>
    );
  }

  function block() {
    if (!isIpv4(address)) toast.show(t('firewall.rules.ipv6'));
    else if (hasCode(error, 'unsupported'))
      toast.show(`${t('firewall.unsupported')}\n${t('firewall.unsupportedHint')}`);
    else void start(visitorBlock(address, siteName, forwards));
  }

  return (
    <Button
      variant="text"
      {...appearance}
      writes
      label={t('firewall.block.action')}
      spokenLabel={t('firewall.block.title', { address })}
      loading={loading}
      onPress={block}
    />
  );
}

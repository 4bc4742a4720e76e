import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Button, type ButtonProps } from '../../components/Button';
import { usePending } from '../../components/usePending';
import { useToast } from '../../hooks/app/useToast';
import { useIsChanging, useStartChange } from '../../hooks/panel/useChanges';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import { useText } from '../../locales/useText';
import { hasCode } from '../../panel/client/errors';
import { siteOf } from '../../panel/firewall/siteBlocks';
import { siteBlockChange, visitorBlock } from '../../state/firewall/changes';
import { addressRulesQuery, siteBlocksQuery } from '../../state/firewall/queries';
import { proxySetupQuery } from '../../state/logs/queries';
import { addressTarget } from '../../state/targets';
import { space } from '../../styles/tokens';
import { isIpv4, networkContains, parseAddress } from '../../utils/addresses';
import { MINUTE_MS } from '../../utils/durations';

interface Props extends Pick<ButtonProps, 'variant' | 'icon'> {
  /** The one that the log gives as connected. */
  address: string;
  siteName: string;
  /** Its requests name other visitors, as a proxy's do. */
  forwards: boolean;
}

export function BlockButton({ address, siteName, forwards, ...appearance }: Props) {
  const t = useText();
  const toast = useToast();
  const start = useStartChange();
  const isChanging = useIsChanging(addressTarget({ address }));
  const checking = usePending();
  const { data: rules, error } = usePanelQuery(addressRulesQuery, { staleTime: MINUTE_MS });
  const { data: siteBlocks } = usePanelQuery(siteBlocksQuery, { staleTime: MINUTE_MS });
  const { refetch: readSetup } = usePanelQuery(proxySetupQuery(siteName), { enabled: false });

  if (!parseAddress(address)) return null;
  if (
    rules?.some((rule) => !rule.allows && !rule.isWeak && networkContains(rule.address, address)) ||
    siteBlocks?.some((block) => block.address === address && siteOf(block) === siteName)
  ) {
    return (
      <View style={{ marginHorizontal: space.sm }}>
        <Badge label={t('firewall.blocked')} tone="muted" />
      </View>
    );
  }

  async function block() {
    if (hasCode(error, 'unsupported'))
      return toast.show(`${t('firewall.unsupported')}\n${t('firewall.unsupportedHint')}`);
    const setup = await readSetup();
    if (setup.error) toast.failure(setup.error);
    else if (setup.data) void start(siteBlockChange({ ...setup.data, address }, true));
    else if (isIpv4(address)) void start(visitorBlock(address, siteName, forwards));
    else toast.show(t('firewall.rules.ipv6'));
  }

  return (
    <Button
      variant="text"
      {...appearance}
      writes
      label={t('firewall.block.action')}
      spokenLabel={t('firewall.block.title', { address })}
      loading={isChanging || checking.isPending}
      onPress={() => checking.track(block())}
    />
  );
}

import { List } from '../../components/list/List';
import { Notice } from '../../components/Notice';
import { useLocalPages } from '../../hooks/panel/useLocalPages';
import { useText } from '../../locales/useText';
import { matcherFor } from '../../panel/client/search';
import { layout } from '../../styles/layout';
import { BlockRow } from './BlockRow';
import type { Firewall } from './useFirewall';

export function BlockList({
  firewall: { state, addresses },
  search,
}: {
  firewall: Firewall;
  search: string;
}) {
  const t = useText();
  const isSought = matcherFor(search);
  const blocks = addresses.data?.filter((rule) => !rule.allows && isSought(`${rule.address} ${rule.note}`));
  const listing = useLocalPages(addresses, blocks);

  return (
    <>
      {state.data?.isOn === false && (
        <Notice tone="warning" text={t('firewall.off.refusal')} style={layout.aboveContent} />
      )}
      <List
        query={listing}
        search={search}
        keyOf={({ id }) => id}
        renderRow={(rule) => <BlockRow rule={rule} />}
        empty={{ icon: 'shield-outline', title: t('firewall.noBlocks'), message: t('firewall.noBlocksHint') }}
      />
    </>
  );
}

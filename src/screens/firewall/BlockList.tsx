import { List } from '../../components/list/List';
import { Notice } from '../../components/Notice';
import { useLocalPages } from '../../hooks/panel/useLocalPages';
import { useText } from '../../locales/useText';
import { matcherFor } from '../../panel/client/search';
import { siteOf } from '../../panel/firewall/siteBlocks';
import { layout } from '../../styles/layout';
import { BlockRow } from './BlockRow';
import { SiteBlockRow } from './SiteBlockRow';
import { UnreadNotice } from './UnreadNotice';
import type { Firewall } from './useFirewall';

export function BlockList({
  firewall: { state, addresses, siteBlocks, refetch },
  search,
}: {
  firewall: Firewall;
  search: string;
}) {
  const t = useText();
  const isSought = matcherFor(search);
  const blocks = addresses.data?.filter((rule) => !rule.allows && isSought(`${rule.address} ${rule.note}`));
  const onSites = siteBlocks.data?.filter((block) => isSought(`${block.address} ${siteOf(block)}`)) ?? [];
  const listing = useLocalPages({ ...addresses, refetch }, blocks && [...blocks, ...onSites]);

  return (
    <>
      {state.data?.isOn === false && (
        <Notice tone="warning" text={t('firewall.off.refusal')} style={layout.aboveContent} />
      )}
      <UnreadNotice query={siteBlocks} text="firewall.siteBlocksUnread" />
      <List
        query={listing}
        search={search}
        keyOf={(rule) => ('id' in rule ? rule.id : `${rule.address} ${rule.path}`)}
        renderRow={(rule) => ('id' in rule ? <BlockRow rule={rule} /> : <SiteBlockRow block={rule} />)}
        empty={{ icon: 'shield-outline', title: t('firewall.noBlocks'), message: t('firewall.noBlocksHint') }}
      />
    </>
  );
}

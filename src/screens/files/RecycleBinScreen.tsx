import { useMemo, useState } from 'react';

import { OverflowMenu } from '../../components/OverflowMenu';
import { Button } from '../../components/Button';
import { List } from '../../components/list/List';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Screen } from '../../components/screen/Screen';
import { Text } from '../../components/Text';
import { purging, restorationFromBin } from '../../state/files/deletions';
import { binQuery } from '../../state/files/queries';
import { useStartChange } from '../../hooks/panel/useChanges';
import { useLocalPages } from '../../hooks/panel/useLocalPages';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import { useText } from '../../locales/useText';
import { matcherFor } from '../../panel/client/search';
import { parentOf } from '../../panel/files/paths';
import type { BinItem } from '../../panel/files/recycleBin';
import { layout } from '../../styles/layout';
import { formatBytes } from '../../utils/sizes';
import { formatAgo } from '../../utils/times';
import { iconOf } from './kinds';

function BinRow({ item }: { item: BinItem }) {
  const t = useText();
  const start = useStartChange();
  const { name, path, isDir, sizeBytes, deletedAt } = item;
  const deleted = t('files.bin.deleted', { ago: formatAgo(deletedAt) });

  return (
    <Row
      icon={iconOf(item)}
      title={name}
      detail={
        <>
          <Text mono oneLine variant="caption" tone="muted">
            {parentOf(path)}
          </Text>
          <Text variant="caption" tone="muted">
            {isDir ? deleted : `${formatBytes(sizeBytes)} · ${deleted}`}
          </Text>
        </>
      }
      controls={
        <>
          <Button
            variant="text"
            writes
            label={t('files.bin.restore')}
            spokenLabel={t('files.bin.restoreTitle', { name })}
            onPress={() => start(restorationFromBin(item))}
          />
          <OverflowMenu
            key={item.id}
            name={name}
            actions={[
              {
                label: t('files.bin.purge'),
                icon: 'delete-forever-outline',
                destructive: true,
                writes: true,
                onPress: () => start(purging(item)),
              },
            ]}
          />
        </>
      }
    />
  );
}

export function RecycleBinScreen() {
  const t = useText();
  const [search, setSearch] = useState('');
  const query = usePanelQuery(binQuery);
  const { data: bin } = query;
  const items = useMemo(() => {
    const isSought = matcherFor(search);
    return bin?.items.filter(({ path }) => isSought(path));
  }, [bin, search]);
  const listing = useLocalPages(query, items);

  return (
    <Screen
      title={t('files.bin.title')}
      subtitle={bin && t('files.items', { count: bin.items.length })}
      search={{ label: t('files.bin.search'), onSearch: setSearch }}
      onRefresh={query.refetch}
    >
      {bin?.isOn === false && <Notice tone="warning" text={t('files.bin.off')} style={layout.aboveContent} />}
      <List
        query={listing}
        search={search}
        keyOf={({ id }) => id}
        renderRow={(item) => <BinRow item={item} />}
        empty={{
          icon: 'delete-empty-outline',
          title: t('files.bin.empty'),
          message: t('files.bin.emptyHint'),
        }}
      />
    </Screen>
  );
}

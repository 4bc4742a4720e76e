import { useMemo, useState } from 'react';

import { IconButton } from '../../components/IconButton';
import { List } from '../../components/list/List';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { useStartChange } from '../../hooks/panel/useChanges';
import { useLocalPages } from '../../hooks/panel/useLocalPages';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import { useText } from '../../locales/useText';
import { matcherFor } from '../../panel/client/search';
import { MOST_BIN_ITEMS } from '../../panel/files/recycleBin';
import { binQuery } from '../../state/files/queries';
import { binEmptying } from '../../state/files/recycleBin';
import { layout } from '../../styles/layout';
import { BinRow } from './BinRow';

export function RecycleBinScreen() {
  const t = useText();
  const [search, setSearch] = useState('');
  const start = useStartChange();
  const whole = usePanelQuery(binQuery());
  const total = whole.data?.total ?? 0;
  const asksServer = search !== '' && total > MOST_BIN_ITEMS;
  const matches = usePanelQuery(binQuery(search), { enabled: asksServer });
  const query = asksServer ? matches : whole;
  const { data: bin } = query;
  const items = useMemo(() => {
    const isSought = matcherFor(search);
    return bin?.items.filter(({ path }) => isSought(path));
  }, [bin, search]);
  const listing = useLocalPages(query, items);

  return (
    <Screen
      title={t('files.bin.title')}
      subtitle={bin && t('files.items', { count: total })}
      search={{ label: t('files.bin.search'), onSearch: setSearch }}
      actions={
        total > 0 && (
          <IconButton
            writes
            icon="delete-sweep-outline"
            label={t('files.bin.emptyTitle')}
            onPress={() => start(binEmptying())}
          />
        )
      }
      onRefresh={query.refetch}
    >
      {bin?.isOn === false && <Notice tone="warning" text={t('files.bin.off')} style={layout.aboveContent} />}
      {bin && bin.total > bin.items.length && (
        <Notice text={t('files.bin.tooMany', { shown: bin.items.length })} style={layout.aboveContent} />
      )}
      <List
        query={listing}
        search={search}
        keyOf={({ deletedAt, path }) => deletedAt + path}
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

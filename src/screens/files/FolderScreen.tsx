import { useDialog } from '../../components/DialogHost';
import { EmptyState } from '../../components/list/EmptyState';
import { List } from '../../components/list/List';
import { Screen } from '../../components/screen/Screen';
import { SpeedDial, SpeedDialScrim } from '../../components/SpeedDial';
import { useToggle } from '../../components/useToggle';
import { useFileSearch } from '../../hooks/files/useFileSearch';
import { useFolder } from '../../hooks/files/useFolder';
import { useUpload } from '../../hooks/files/useUpload';
import { useWarmHelper } from '../../hooks/panel/useHelperSocket';
import { useLocalPages } from '../../hooks/panel/useLocalPages';
import { useText } from '../../locales/useText';
import { shown } from '../../panel/files/names';
import { parentOf } from '../../panel/files/paths';
import type { Order } from '../../panel/files/sorting';
import { Breadcrumbs } from './Breadcrumbs';
import { GoToDialog } from './dialogs/GoToDialog';
import { EntryRow } from './EntryRow';
import { FolderMenu } from './FolderMenu';
import { ListingNotice } from './ListingNotice';
import { ParentRow } from './ParentRow';
import { SearchResults } from './SearchResults';
import { SearchScope } from './SearchScope';
import { SelectionBar } from './SelectionBar';
import { SortMenu } from './SortMenu';
import { useEntryActions } from './useEntryActions';
import { useScrollOnArrival } from './useScrollOnArrival';
import { useSelection } from './useSelection';

interface Props {
  path: string;
  order: Order;
  onSort: (order: Order) => void;
  openFolder: (path: string) => void;
}

export function FolderScreen({ path, order, onSort, openFolder }: Props) {
  const t = useText();
  const dialog = useDialog();
  const { query, entries, search, setSearch } = useFolder(path, order);
  const { data: folder } = query;
  const listing = useLocalPages(query, entries);
  const deepSearch = useFileSearch(path, search);
  const selection = useSelection(path, deepSearch.isOn ? [] : entries);
  const list = useScrollOnArrival(path, order, listing.data);
  const actions = useEntryActions({ path, folder, openFolder, onActed: selection.end });
  const dial = useToggle();
  const goTo = () => dialog.open(<GoToDialog path={path} openFolder={openFolder} openEntry={actions.open} />);
  const uploadInto = useUpload();
  useWarmHelper(folder !== undefined);

  const upload = {
    label: t('files.upload.action'),
    icon: 'upload-outline',
    writes: true,
    needsHelper: true,
    onPress: () => uploadInto(path),
  } as const;
  const creating = (type: 'File' | 'Dir') => ({
    label: t(`files.create.${type}`),
    onPress: () => actions.create(type),
  });

  return (
    <Screen
      title={t('navigation.files')}
      subtitle={folder ? t('files.items', { count: folder.total }) : undefined}
      search={{ label: t('files.search.label'), onSearch: setSearch, subject: path }}
      actions={
        <>
          <SortMenu order={order} onChange={onSort} />
          <FolderMenu
            path={path}
            onRefresh={deepSearch.isOn ? deepSearch.query.refetch : query.refetch}
            onGoTo={goTo}
            onSelect={deepSearch.isOn || !entries?.length ? undefined : selection.begin}
          />
        </>
      }
      fab={
        folder !== null &&
        !deepSearch.isOn &&
        !selection.isOn && (
          <SpeedDial
            label={t('files.create.add')}
            toggle={dial}
            needsHelper
            disabled={!folder}
            actions={[
              upload,
              { ...creating('Dir'), icon: 'folder-plus-outline' },
              { ...creating('File'), icon: 'file-plus-outline' },
            ]}
          />
        )
      }
      footer={
        selection.isOn && (
          <SelectionBar
            count={selection.entries.length}
            actions={actions.forSeveral(selection.entries)}
            onSelectAll={selection.takeAll}
            onLeave={selection.end}
          />
        )
      }
    >
      <Breadcrumbs path={path} onOpen={(step) => (step === path ? goTo() : openFolder(step))} />
      {search !== '' && <SearchScope scope={deepSearch.scope} onChange={deepSearch.setScope} />}
      {deepSearch.isOn ? (
        <SearchResults search={deepSearch} openEntry={actions.open} openFolder={openFolder} />
      ) : folder === null ? (
        <EmptyState
          icon="folder-alert-outline"
          tone="bad"
          title={t('files.missing.title')}
          message={t('files.refused.noFolder', { path: shown(path) })}
          action={{
            label: t('files.missing.action'),
            variant: 'outlined',
            onPress: () => openFolder(parentOf(path)),
          }}
        />
      ) : (
        <List
          ref={list}
          query={listing}
          search={search}
          keyOf={({ name }) => name}
          header={
            <>
              {folder && <ListingNotice folder={folder} />}
              <ParentRow path={path} onOpen={openFolder} />
            </>
          }
          renderRow={(entry) => (
            <EntryRow
              entry={entry}
              isSelected={selection.has(entry)}
              menu={actions.forOne(entry)}
              onOpen={() => actions.open(entry)}
              onSelect={() => selection.flip(entry)}
            />
          )}
          empty={{
            icon: 'folder-open-outline',
            title: t('files.empty.title'),
            message: t('files.empty.message'),
            action: upload,
          }}
        />
      )}
      <SpeedDialScrim toggle={dial} />
    </Screen>
  );
}

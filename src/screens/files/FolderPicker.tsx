import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { useDialog } from '../../components/DialogHost';
import { Loaded } from '../../components/list/Loaded';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { folderQuery } from '../../state/files/queries';
import { useLocalPages } from '../../hooks/panel/useLocalPages';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import { useText } from '../../locales/useText';
import { shown } from '../../panel/files/names';
import { parentOf } from '../../panel/files/paths';
import { byName, sortEntries } from '../../panel/files/sorting';
import { space } from '../../styles/tokens';
import { Breadcrumbs } from './Breadcrumbs';
import { ParentRow } from './ParentRow';

interface Props {
  title: string;
  /** The button that picks the open folder. Without one, files are listed too, and a tap picks one. */
  action?: string;
  /** Where this does not exist yet, the picker opens at the nearest folder above it. */
  start: string;
  accepts?: (path: string) => boolean;
  onPick: (path: string) => void;
}

export function FolderPicker({ title, action, start, accepts, onPick }: Props) {
  const t = useText();
  const dialog = useDialog();
  const [path, setPath] = useState(start);
  const query = usePanelQuery(folderQuery(path));
  const { data: folder } = query;
  if (folder === null && path !== '/') setPath(parentOf(path));

  const choices = useMemo(() => {
    const entries = folder?.entries.filter(({ isDir }) => isDir || !action);
    return entries && sortEntries(entries, byName);
  }, [folder, action]);
  const { nextPage, ...listing } = useLocalPages(query, choices);
  // Fixed, so that the buttons stay under the thumb from one folder to the next.
  const height = useWindowDimensions().height * 0.42;

  return (
    <Dialog
      title={title}
      buttons={
        <>
          <Button variant="text" label={t('common.cancel')} onPress={dialog.close} />
          {action !== undefined && (
            <Button
              label={action}
              disabled={!folder || accepts?.(path) === false}
              onPress={dialog.closing(() => onPick(path))}
            />
          )}
        </>
      }
    >
      <View style={styles.browser}>
        <Breadcrumbs path={path} onOpen={setPath} />
        <ScrollView key={path} nestedScrollEnabled style={{ height }}>
          <ParentRow path={path} onOpen={setPath} />
          <Loaded query={listing}>
            {(rows) =>
              rows.map((row) => (
                <Row
                  key={row.name}
                  title={shown(row.name)}
                  {...(row.isDir
                    ? { icon: 'folder', onPress: () => setPath(row.path) }
                    : {
                        icon: 'file-outline',
                        controls: null,
                        onPress: dialog.closing(() => onPick(row.path)),
                      })}
                />
              ))
            }
          </Loaded>
          {choices?.length === 0 && (
            <Text tone="muted" style={styles.nothing}>
              {t(action ? 'files.picker.noFolders' : 'files.empty.title')}
            </Text>
          )}
          {nextPage && <Button variant="text" label={t('common.loadMore')} onPress={nextPage.load} />}
        </ScrollView>
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  browser: { marginHorizontal: -space.lg },
  nothing: { textAlign: 'center', padding: space.xl },
});

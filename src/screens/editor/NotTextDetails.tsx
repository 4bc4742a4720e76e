import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { useServices } from '../../hooks/app/useRuntime';
import { fileDownload } from '../../state/files/download';
import { useIsChanging, useStartChange } from '../../hooks/panel/useChanges';
import { useText } from '../../locales/useText';
import type { Opened } from '../../panel/editor/open';
import { nameOf } from '../../panel/files/paths';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import { EntryFacts } from '../files/EntryFacts';

/** In place of the editor, for a file that it cannot show. */
export function NotTextDetails({ kind, file }: Extract<Opened, { kind: 'large' | 'binary' }>) {
  const t = useText();
  const start = useStartChange();
  const download = fileDownload(useServices().files, file.path);
  const isDownloading = useIsChanging(...download.touches);
  const entry = {
    ...file,
    name: nameOf(file.path),
    modifiedAt: file.mtime * 1000,
    isDir: false,
    linkTarget: null,
  };
  return (
    <ScrollBody contentStyle={[layout.readable, styles.content]}>
      <Notice text={t(`editor.notText.${kind}`)} />
      <Card>
        <EntryFacts entry={entry} />
      </Card>
      <Button
        icon="download"
        label={t('common.download')}
        loading={isDownloading}
        onPress={() => start(download)}
      />
    </ScrollBody>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: space.lg, gap: space.md } });

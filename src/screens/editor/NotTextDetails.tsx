import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { useServices } from '../../hooks/app/useRuntime';
import { fileDownload } from '../../state/files/download';
import { useIsChanging, useStartChange } from '../../hooks/panel/useChanges';
import { useText } from '../../locales/useText';
import type { NotText } from '../../panel/editor/open';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import { EntryFacts } from '../files/EntryFacts';

/** In place of the editor, for a file that it cannot show. */
export function NotTextDetails({ kind, path, entry }: NotText) {
  const t = useText();
  const start = useStartChange();
  const download = fileDownload(useServices().files, path);
  const isDownloading = useIsChanging(...download.touches);
  return (
    <ScrollBody contentStyle={[layout.readable, styles.content]}>
      <Notice text={t(`editor.notText.${kind}`)} />
      {entry && (
        <Card>
          <EntryFacts entry={entry} />
        </Card>
      )}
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

import { StyleSheet, View } from 'react-native';

import { CopyField } from '../../components/CopyField';
import { Fact } from '../../components/Fact';
import { useText } from '../../locales/useText';
import type { FileEntry } from '../../panel/files/listing';
import { shown } from '../../panel/files/names';
import { printable } from '../../panel/helper';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import { formatBytes } from '../../utils/sizes';
import { formatExact } from '../../utils/times';
import { isBrokenLink } from './kinds';

export function EntryFacts({ entry }: { entry: FileEntry }) {
  const t = useText();
  return (
    <View style={layout.stack}>
      <CopyField label={t('files.details.path')} value={printable(entry.path)} />
      {entry.linkTarget !== null && (
        <Fact mono label={t('files.details.target')} value={shown(entry.linkTarget)} />
      )}
      {!isBrokenLink(entry) && (
        <View style={styles.facts}>
          {!entry.isDir && <Fact label={t('files.details.size')} value={formatBytes(entry.sizeBytes)} />}
          <Fact label={t('files.permissions.mode')} value={entry.perms} />
          <Fact label={t('files.permissions.owner')} value={entry.owner} />
          <Fact label={t('files.details.modified')} value={formatExact(entry.modifiedAt)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md, columnGap: space.xxl },
});

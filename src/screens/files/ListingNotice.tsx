import { StyleSheet } from 'react-native';

import { Notice } from '../../components/Notice';
import { useText } from '../../locales/useText';
import { MOST_ENTRIES, type Folder } from '../../panel/files/entries';
import { space } from '../../styles/tokens';

/** Says so when a folder holds more than its rows show. */
export function ListingNotice({ folder: { total, entries } }: { folder: Folder }) {
  const t = useText();
  if (total <= entries.length) return null;
  const text =
    total > MOST_ENTRIES
      ? t('files.tooMany', { total, shown: entries.length })
      : t('files.unlisted', { count: total - entries.length });
  return <Notice tone="warning" text={text} style={styles.notice} />;
}

const styles = StyleSheet.create({ notice: { marginHorizontal: space.lg, marginTop: space.sm } });

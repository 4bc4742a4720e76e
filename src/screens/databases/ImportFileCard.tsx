import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { IconButton } from '../../components/IconButton';
import { Meter } from '../../components/Meter';
import { Row } from '../../components/Row';
import { useText } from '../../locales/useText';
import type { ImportPlan } from '../../panel/databases/jobs/plan';
import type { ImportSource } from '../../state/databases/import';
import { layout } from '../../styles/layout';
import { usePalette } from '../../styles/theme';
import { space } from '../../styles/tokens';
import { joinFacts } from '../../utils/joinFacts';
import { formatBytes } from '../../utils/sizes';

interface Props {
  source: ImportSource;
  file: ImportPlan['file'] | undefined;
  /** Present while the server reads the file through. */
  readFraction: number | undefined;
  onClear: () => void;
}

function countsOf({ tables, counts, statements }: ImportPlan['file']) {
  const all = { ...counts, tables: tables.length, statements };
  const kinds = [
    tables.length > 0 ? 'tables' : 'statements',
    'views',
    'triggers',
    'routines',
    'events',
  ] as const;
  return kinds
    .map((kind) => ({ kind, count: all[kind] }))
    .filter(({ kind, count }) => count > 0 || kind !== 'events');
}

export function ImportFileCard({ source, file, readFraction, onClear }: Props) {
  const t = useText();
  const borderColor = usePalette().line;

  function detail() {
    if (source.path === undefined) return t('databases.import.uploading');
    if (!file) return readFraction === undefined ? '' : t('databases.import.reading');
    const { tool, serverVersion: version, sizeBytes } = file;
    const facts = [
      tool ?? t('databases.import.plainSql'),
      version && t('databases.import.madeOn', { version }),
      formatBytes(sizeBytes),
    ];
    return joinFacts(facts);
  }

  return (
    <Card flush>
      <Row
        icon="file-document-outline"
        title={source.name}
        detail={detail()}
        controls={
          source.path && <IconButton icon="close" label={t('databases.import.another')} onPress={onClear} />
        }
      />
      {readFraction !== undefined && (
        <View style={styles.meter}>
          <Meter percent={100 * readFraction} />
        </View>
      )}
      {file && (
        <View style={[layout.spread, styles.counts, { borderColor }]}>
          {countsOf(file).map(({ kind, count }) => (
            <Fact key={kind} label={t(`databases.import.kinds.${kind}`)} value={String(count)} />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  meter: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  counts: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});

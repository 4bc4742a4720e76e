import { memo } from 'react';

import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Warning } from '../../components/Warning';
import { useText } from '../../locales/useText';
import type { Contents } from '../../panel/databases/jobs/contents';
import { printable } from '../../panel/helper';
import { formatBytes } from '../../utils/sizes';

export type Table = Contents['tables'][number];

export const TableRow = memo(function TableRow({
  table: { name, rows, isEstimate, engine, sizeBytes },
}: {
  table: Table;
}) {
  const t = useText();
  if (rows === null) {
    const detail = <Warning tone="bad" text={t('databases.tables.unreadable')} />;
    return <Row icon="table-alert" iconTone="bad" title={printable(name)} detail={detail} />;
  }
  const values = { count: rows, rows: rows.toLocaleString('en-US') };
  return (
    <Row
      icon="table"
      title={printable(name)}
      detail={`${t(isEstimate ? 'databases.tables.aboutRows' : 'databases.tables.rows', values)} · ${engine}`}
      badge={<Text mono>{formatBytes(sizeBytes)}</Text>}
    />
  );
});

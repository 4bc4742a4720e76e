import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { useIsChanging, useStartChange } from '../../hooks/panel/useChanges';
import { useText } from '../../locales/useText';
import type { Change } from '../../runtime/change';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';

const NOT_KNOWN = '–';

interface Props {
  facts: { label: string; value: string | undefined }[];
  remarks?: ReactNode;
  backup: Change;
  /** Further buttons. */
  children?: ReactNode;
}

/** The facts of a site or a database, over Backup now. */
export function BackupCard({ facts, remarks, backup, children }: Props) {
  const t = useText();
  const start = useStartChange();
  const isChanging = useIsChanging(...backup.touches);
  return (
    <Card style={layout.margins}>
      <View style={styles.facts}>
        {facts.map(({ label, value }) => (
          <Fact key={label} label={label} value={value || NOT_KNOWN} />
        ))}
      </View>
      {remarks}
      <View style={layout.wrap}>
        <Button
          icon="backup-restore"
          label={t('backups.backUp.action')}
          writes
          needsHelper
          disabled={isChanging}
          onPress={() => start(backup)}
          style={styles.main}
        />
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Too wide to share its line on an upright phone.
  main: { flexGrow: 1, flexBasis: 320 },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.lg,
    rowGap: space.sm,
  },
});

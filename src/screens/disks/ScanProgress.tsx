import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Meter } from '../../components/Meter';
import { Text } from '../../components/Text';
import { useText } from '../../locales/useText';
import type { Amount } from '../../panel/disks/scan';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import { formatBytes } from '../../utils/sizes';

interface Props {
  counted: Amount;
  expectedBytes: number;
  onCancel: () => void;
}

export function ScanProgress({ counted, expectedBytes, onCancel }: Props) {
  const t = useText();
  return (
    <Card style={styles.card}>
      <View style={layout.row}>
        <View accessible style={layout.fill}>
          <Text strong>{t('disks.scanning')}</Text>
          <Text
            variant="caption"
            tone="muted"
          >{`${t('disks.files', { count: counted.files })} · ${formatBytes(counted.bytes)}`}</Text>
        </View>
        <Button variant="text" label={t('common.cancel')} onPress={onCancel} />
      </View>
      <Meter percent={(100 * counted.bytes) / (expectedBytes || 1)} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { ...layout.aboveContent, gap: space.sm, paddingTop: space.sm } });

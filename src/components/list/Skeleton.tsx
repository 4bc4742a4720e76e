import { StyleSheet, View } from 'react-native';

import { useText } from '../../locales/useText';
import { usePalette } from '../../styles/theme';
import { radius, space } from '../../styles/tokens';

const titleWidths = ['55%', '70%', '45%', '62%', '50%'] as const;

/** The outline of rows that are on their way. */
export function Skeleton({ rows }: { rows?: number }) {
  const t = useText();
  const shade = { backgroundColor: usePalette().line };
  return (
    <View role="progressbar" aria-label={t('common.loading')}>
      {titleWidths.slice(0, rows).map((width, index) => (
        <View key={width} style={[styles.row, { opacity: 0.8 - index * 0.14 }]}>
          <View style={[styles.icon, shade]} />
          <View style={styles.lines}>
            <View style={[styles.title, shade, { width }]} />
            <View style={[styles.detail, shade]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.lg, height: 60, paddingHorizontal: space.lg },
  icon: { width: 24, height: 24, borderRadius: space.sm },
  lines: { flex: 1, gap: space.sm },
  title: { height: 12, borderRadius: radius.pill },
  detail: { height: 8, width: '35%', borderRadius: radius.pill },
});

import { StyleSheet, View } from 'react-native';

import { useText } from '../../locales/useText';
import { usePalette } from '../../styles/theme';
import { radius, space } from '../../styles/tokens';

const lineWidths = ['20%', '58%', '76%', '44%', '68%', '52%', '82%', '30%'] as const;

export function CodeSkeleton() {
  const t = useText();
  const backgroundColor = usePalette().line;
  return (
    <View role="progressbar" aria-label={t('common.loading')} style={styles.lines}>
      {lineWidths.map((width, index) => (
        <View key={width} style={[styles.line, { width, backgroundColor, opacity: 0.8 - index * 0.08 }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { padding: space.lg, gap: space.md },
  line: { height: 10, borderRadius: radius.pill },
});

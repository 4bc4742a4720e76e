import { StyleSheet, View, type ViewProps } from 'react-native';

import { usePalette } from '../styles/theme';
import { radius, space } from '../styles/tokens';

interface Props extends ViewProps {
  /** Without padding, for rows or a pressable area that reach the edges. */
  flush?: boolean;
}

export function Card({ flush, style, ...rest }: Props) {
  const backgroundColor = usePalette().card;
  return <View style={[styles.card, !flush && styles.padded, { backgroundColor }, style]} {...rest} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, overflow: 'hidden', boxShadow: '0 1px 3px rgba(0, 0, 0, 0.12)' },
  padded: { padding: space.lg, gap: space.md },
});

import { StyleSheet } from 'react-native';

import { usePalette } from '../styles/theme';
import { radius, space } from '../styles/tokens';
import { Text } from './Text';

/** Commands or a program's output, inside a card or a dialog. */
export function CodeBlock({ children }: { children: string }) {
  return (
    <Text mono selectable variant="caption" style={[styles.block, { backgroundColor: usePalette().well }]}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  block: { padding: space.md, borderRadius: radius.field, overflow: 'hidden' },
});

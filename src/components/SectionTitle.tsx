import { StyleSheet } from 'react-native';

import { space } from '../styles/tokens';
import { Text } from './Text';

export function SectionTitle({ children }: { children: string }) {
  return (
    <Text role="heading" variant="caption" strong tone="muted" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { fontSize: 13, paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.xs },
});

import { StyleSheet } from 'react-native';

import { space } from '../../styles/tokens';
import { Text } from '../Text';

/** The line under a field: its error if it has one, else its hint. */
export function FieldNote({ hint, error }: { hint?: string; error?: string }) {
  if (!error && !hint) return null;
  return (
    <Text
      role={error ? 'alert' : undefined}
      variant="caption"
      tone={error ? 'bad' : 'muted'}
      style={styles.note}
    >
      {error ?? hint}
    </Text>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: space.lg, paddingTop: space.xs } });

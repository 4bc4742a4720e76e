import { StyleSheet } from 'react-native';
import { HelperText } from 'react-native-paper';

import { space } from '../../styles/tokens';

/** The line under a field: its error if it has one, else its hint. */
export function FieldNote({ hint, error }: { hint?: string; error?: string }) {
  if (!error && !hint) return null;
  return (
    <HelperText
      role={error ? 'alert' : undefined}
      type={error ? 'error' : 'info'}
      maxFontSizeMultiplier={2}
      style={styles.note}
    >
      {error ?? hint}
    </HelperText>
  );
}

const styles = StyleSheet.create({ note: { lineHeight: 17, paddingHorizontal: space.lg, paddingBottom: 0 } });

import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { space } from '../../styles/tokens';
import { Text } from '../Text';

const HEIGHT = space.xl;

/** Sits astride the top edge of the outlined box that holds it. The field's control carries the spoken name. */
export function FieldLabel({ label }: { label: string }) {
  const backgroundColor = useTheme().colors.background;
  return (
    <View aria-hidden style={styles.edge}>
      <Text
        variant="caption"
        tone="muted"
        oneLine
        maxFontSizeMultiplier={1.4}
        style={[styles.label, { backgroundColor }]}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  edge: {
    position: 'absolute',
    top: -HEIGHT / 2,
    left: space.md - 1,
    right: space.xs,
    height: HEIGHT,
    alignItems: 'flex-start',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  label: { paddingHorizontal: space.xs },
});

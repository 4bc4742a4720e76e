import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { layout } from '../../styles/layout';
import { usePalette } from '../../styles/theme';
import { palettes, radius, space, TOUCH_TARGET } from '../../styles/tokens';
import { Text } from '../Text';
import { useDisabled, type Availability } from '../writable';

interface Props extends Availability {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  style?: StyleProp<ViewStyle>;
}

/** The whole row is the switch. It moves only when `value` does, so it never shows a change that failed. */
export function SwitchRow({ label, hint, value, onChange, style, ...availability }: Props) {
  const palette = usePalette();
  const disabled = useDisabled(availability);
  return (
    <Pressable
      role="switch"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={({ pressed }) => [styles.row, (pressed || disabled) && styles.dimmed, style]}
    >
      <View style={layout.fill}>
        <Text variant="title">{label}</Text>
        {hint !== undefined && (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        )}
      </View>
      <View
        style={[
          styles.track,
          value && styles.on,
          { backgroundColor: value ? palette.fill : palette.outline },
        ]}
      >
        <View style={styles.thumb} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.lg, minHeight: TOUCH_TARGET + space.xs },
  dimmed: { opacity: 0.55 },
  track: { width: 52, padding: space.xs, borderRadius: radius.pill },
  on: { alignItems: 'flex-end' },
  thumb: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: palettes.light.card },
});

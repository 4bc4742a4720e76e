import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Switch } from 'react-native-paper';

import { usePalette } from '../../styles/theme';
import { space, TOUCH_TARGET } from '../../styles/tokens';
import { Text } from '../Text';
import { useDisabled, type Availability } from '../writable';

interface Props extends Availability {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  style?: StyleProp<ViewStyle>;
}

/** A tap on the label flips the switch too. */
export function SwitchRow({ label, hint, value, onChange, style, ...availability }: Props) {
  const color = usePalette().fill;
  const disabled = useDisabled(availability);
  return (
    <View style={[styles.row, style]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={({ pressed }) => [styles.words, (pressed || disabled) && styles.dimmed]}
      >
        <Text variant="title">{label}</Text>
        {hint !== undefined && (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        )}
      </Pressable>
      <Switch
        aria-label={label}
        color={color}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
        style={styles.switch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, justifyContent: 'center', minHeight: TOUCH_TARGET + space.xs, paddingRight: space.lg },
  dimmed: { opacity: 0.55 },
  // iOS puts a switch at the top of its row.
  switch: { alignSelf: 'center' },
});

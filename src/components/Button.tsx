import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from 'react-native-paper';

import { usePalette } from '../styles/theme';
import { radius, space, TOUCH_TARGET } from '../styles/tokens';
import type { IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useDisabled, usePress, type Action, type Availability } from './writable';

export interface ButtonProps extends Availability, Action {
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'outlined' | 'text';
  icon?: IconName;
  destructive?: boolean;
  loading?: boolean;
  /** A fuller name for screen readers, where the label repeats down a list. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** Keeps its size while it loads and, unlike Paper's, wraps a long label at large text sizes. */
export function Button(props: ButtonProps) {
  const { label, variant = 'filled', icon, destructive, loading = false, spokenLabel, style } = props;
  const palette = usePalette();
  const disabled = useDisabled(props);
  const press = usePress();
  const filled = destructive
    ? { ground: palette.bad, ink: palette.onBad }
    : { ground: palette.fill, ink: palette.onFill };
  const bareInk = destructive ? palette.bad : palette.accent;
  const color = disabled ? palette.disabled : variant === 'filled' ? filled.ink : bareInk;

  return (
    <Touchable
      aria-label={spokenLabel ?? label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => press(props)}
      style={[
        styles.button,
        variant === 'filled' && {
          backgroundColor: disabled ? palette.tint.muted : filled.ground,
          paddingHorizontal: 20,
        },
        variant === 'outlined' && { borderWidth: 1, borderColor: palette.line },
        style,
      ]}
    >
      <View>
        <View style={[styles.content, loading && styles.hidden]}>
          {icon && <Icon source={icon} size={18} color={color} />}
          <Text strong style={[styles.label, { color }]}>
            {label}
          </Text>
        </View>
        {loading && <ActivityIndicator aria-hidden color={color} style={StyleSheet.absoluteFill} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    borderRadius: radius.pill,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    justifyContent: 'center',
  },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  label: { flexShrink: 1, textAlign: 'center' },
  hidden: { opacity: 0 },
});

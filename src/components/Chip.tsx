import { StyleSheet, View } from 'react-native';

import { usePalette } from '../styles/theme';
import { radius, space, TOUCH_TARGET } from '../styles/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  /** One of several, or a switch of its own. */
  role: 'radio' | 'checkbox';
  selected: boolean;
  onPress: () => void;
}

/** A filter above a list. */
export function Chip({ label, role, selected, onPress }: Props) {
  const { tint, outline } = usePalette();
  const colors = selected
    ? { backgroundColor: tint.accent, borderColor: 'transparent' }
    : { borderColor: outline };
  return (
    <Touchable role={role} aria-checked={selected} onPress={() => onPress()} style={styles.target}>
      <View style={[styles.chip, colors]}>
        {role === 'checkbox' && (
          <Icon name={selected ? 'check' : 'plus'} size={18} tone={selected ? 'accent' : 'muted'} />
        )}
        <Text strong tone={selected ? 'accent' : 'text'} maxFontSizeMultiplier={1.5}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center', borderRadius: radius.field },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: radius.field,
  },
});

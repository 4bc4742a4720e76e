import { StyleSheet, View } from 'react-native';

import { layout } from '../styles/layout';
import { usePalette } from '../styles/theme';
import { space, TOUCH_TARGET } from '../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  spokenLabel?: string;
  /** A radio is one of several, and a checkbox a switch of its own. */
  role?: 'button' | 'radio' | 'checkbox';
  selected?: boolean;
  endIcon?: IconName;
}

/** A filter. Paper's chip is too low for a thumb, and cuts a long name at its end. */
export function Chip({ label, onPress, spokenLabel, role = 'button', selected = false, endIcon }: Props) {
  const { tint, outline } = usePalette();
  const tone = selected ? 'accent' : 'text';
  const colors = selected
    ? { backgroundColor: tint.accent, borderColor: tint.accent }
    : { borderColor: outline };
  return (
    <Touchable
      role={role}
      aria-label={spokenLabel}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, colors]}>
        {role === 'checkbox' && <Icon name={selected ? 'check' : 'plus'} size={18} tone={tone} />}
        <Text strong oneLine tone={tone} maxFontSizeMultiplier={1.4} style={layout.shrink}>
          {label}
        </Text>
        {endIcon && <Icon name={endIcon} size={16} tone={tone} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center', borderRadius: space.sm },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: TOUCH_TARGET,
    minHeight: 36,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderRadius: space.sm,
  },
});

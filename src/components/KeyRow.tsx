import { ScrollView, StyleSheet, View } from 'react-native';

import { usePalette } from '../styles/theme';
import { space, TOUCH_TARGET } from '../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Key {
  label: string;
  onPress: () => void;
  /** Drawn in place of the label, which then only names the key. */
  icon?: IconName;
  accent?: boolean;
  /** For a key that stays down until the next, as Ctrl does. */
  isHeld?: boolean;
  disabled?: boolean;
}

function KeyCap({ label, onPress, icon, accent, isHeld, disabled }: Key) {
  const palette = usePalette();
  const tone = disabled ? 'disabled' : accent || isHeld ? 'accent' : 'text';
  const colors = isHeld
    ? { backgroundColor: palette.tint.accent, borderColor: palette.accent }
    : { backgroundColor: palette.card, borderColor: palette.line };
  return (
    <Touchable
      aria-label={label}
      {...(isHeld !== undefined && { role: 'switch', 'aria-checked': isHeld })}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.key, colors]}
    >
      {icon ? (
        <Icon name={icon} size={20} tone={tone} />
      ) : (
        <Text mono variant={label.length === 1 ? 'title' : 'body'} tone={tone} maxFontSizeMultiplier={1.5}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

interface Props {
  keys: Key[];
  /** These come first, and stay while the others scroll. */
  pinned?: Key[];
}

/** The keys that a phone's keyboard lacks or hides, for a screen's footer. A tap leaves the keyboard open. */
export function KeyRow({ keys, pinned }: Props) {
  const caps = (some: Key[]) => some.map((key) => <KeyCap key={key.label} {...key} />);
  return (
    <View style={styles.row}>
      {pinned && <View style={[styles.keys, styles.pinned]}>{caps(pinned)}</View>}
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[styles.keys, styles.scrolling, pinned && styles.afterPinned]}
      >
        {caps(keys)}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  keys: { flexDirection: 'row', gap: space.xs, paddingHorizontal: space.sm, paddingVertical: 6 },
  pinned: { paddingRight: space.xs },
  scrolling: { flexGrow: 1 },
  afterPinned: { paddingLeft: 0 },
  key: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: space.sm,
    borderWidth: StyleSheet.hairlineWidth,
  },
});

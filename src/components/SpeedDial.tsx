import { Pressable, StyleSheet, View } from 'react-native';

import { useText } from '../locales/useText';
import { usePalette } from '../styles/theme';
import { space } from '../styles/tokens';
import type { MenuAction } from './OverflowMenu';
import { Button } from './Button';
import { Fab } from './Fab';
import { useHardwareBack } from './screen/useHardwareBack';
import type { Toggle } from './useToggle';

interface Props {
  label: string;
  actions: MenuAction[];
  toggle: Toggle;
  disabled?: boolean;
  needsHelper?: boolean;
}

/** A floating button that unfolds several ways to add. Paper's covers the screen, and so cannot rise over a toast. */
export function SpeedDial({ label, actions, toggle, ...fab }: Props) {
  const t = useText();
  const { isOn, turnOn, turnOff } = toggle;
  useHardwareBack(isOn ? turnOff : null);

  return (
    <View style={styles.dial}>
      {isOn &&
        actions.map((action) => (
          <Button
            key={action.label}
            {...action}
            onPress={() => {
              turnOff();
              action.onPress();
            }}
          />
        ))}
      {isOn ? (
        <Fab icon="close" label={t('common.close')} onPress={turnOff} />
      ) : (
        <Fab writes {...fab} label={label} onPress={turnOn} />
      )}
    </View>
  );
}

/** Fades a screen's content while its speed dial is open. It goes last among that content. */
export function SpeedDialScrim({ toggle }: Pick<Props, 'toggle'>) {
  const backgroundColor = `${usePalette().background}D9`;
  if (!toggle.isOn) return null;
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={toggle.turnOff}
      style={[StyleSheet.absoluteFill, { backgroundColor }]}
    />
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'flex-end', gap: space.md, pointerEvents: 'box-none' },
});

import { useContext, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { Menu } from 'react-native-paper';

import { useText } from '../locales/useText';
import { usePalette } from '../styles/theme';
import { radius } from '../styles/tokens';
import { useOverlayTapGuard } from './DoubleTapGuard';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { useBackOverride } from './screen/useHardwareBack';
import { usePending } from './usePending';
import { useToggle, type Toggle } from './useToggle';
import { usePress, Writable, type Action, type Availability } from './writable';

export interface MenuAction extends Availability, Action {
  label: string;
  icon: IconName;
  onPress: () => unknown;
  /** The menu's button spins until the promise from `onPress` ends, as for Refresh. */
  showsProgress?: boolean;
  destructive?: boolean;
}

interface Props {
  /** What the menu acts on. Without it, the button is "More actions", as in a header. */
  name?: string;
  actions: (MenuAction | false | null | undefined)[];
  /** For a button other than the three dots, such as a sort menu's. */
  button?: { icon: IconName; label: string };
  /** Lets the owner open the menu too, as on a long press. */
  toggle?: Toggle;
}

export function OverflowMenu({ name, actions, button, toggle }: Props) {
  const t = useText();
  const palette = usePalette();
  const isWritable = useContext(Writable);
  const press = usePress();
  const { isPending, track } = usePending();
  const ownToggle = useToggle();
  const { isOn, turnOn, turnOff } = toggle ?? ownToggle;
  useOverlayTapGuard(isOn);
  useBackOverride(isOn ? turnOff : null);
  // Paper's menu knows nothing of a keyboard that was up before it, and would reach under it.
  useEffect(() => void (isOn && KeyboardController.dismiss()), [isOn]);
  const label = name === undefined ? t('common.moreActions') : t('common.actionsFor', { name });
  const anchor = (
    <IconButton icon="dots-vertical" label={label} {...button} loading={isPending} onPress={turnOn} />
  );

  // Mounted only while open: rows stay light, and Paper's menu jams if it is reopened as it fades.
  if (!isOn) return anchor;
  return (
    <Menu
      visible
      anchor={anchor}
      anchorPosition="bottom"
      statusBarHeight={0}
      onDismiss={turnOff}
      overlayAccessibilityLabel={t('common.close')}
      contentStyle={[styles.menu, { borderColor: palette.line }]}
    >
      <View role="menu">
        {actions.map((action) => {
          if (!action) return null;
          const disabled = action.disabled || (action.writes && !isWritable);
          const isRed = action.destructive && !disabled;
          return (
            <Menu.Item
              key={action.label}
              title={action.label}
              containerStyle={styles.item}
              titleStyle={isRed && { color: palette.bad }}
              leadingIcon={() => (
                <Icon name={action.icon} tone={disabled ? 'disabled' : isRed ? 'bad' : 'icon'} />
              )}
              disabled={disabled}
              onPress={() => {
                turnOff();
                const work = press(action);
                if (action.showsProgress) track(work);
              }}
            />
          );
        })}
      </View>
    </Menu>
  );
}

const styles = StyleSheet.create({
  menu: { borderRadius: radius.field, borderWidth: StyleSheet.hairlineWidth },
  item: { alignItems: 'center' },
});

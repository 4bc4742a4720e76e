import { StyleSheet, View } from 'react-native';

import type { MenuAction } from '../../components/OverflowMenu';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useHardwareBack } from '../../components/screen/useHardwareBack';
import { useDisabled, usePress } from '../../components/writable';
import { useText } from '../../locales/useText';
import { layout } from '../../styles/layout';
import { usePalette } from '../../styles/theme';
import { radius, space } from '../../styles/tokens';

function BarAction({ label, icon, destructive, ...action }: MenuAction) {
  const disabled = useDisabled(action);
  const press = usePress();
  const tone = disabled ? 'disabled' : destructive ? 'bad' : undefined;
  return (
    <Touchable disabled={disabled} onPress={() => press(action)} style={styles.action}>
      <Icon name={icon} tone={tone} />
      <Text variant="caption" strong tone={tone} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

interface Props {
  count: number;
  actions: MenuAction[];
  onSelectAll: () => void;
  onLeave: () => void;
}

/** Holds all of selecting, which leaves the header to a search that narrows what is selected. */
export function SelectionBar({ count, actions, onSelectAll, onLeave }: Props) {
  const t = useText();
  const { card, line } = usePalette();
  useHardwareBack(onLeave);

  return (
    <View style={[styles.bar, { backgroundColor: card, borderColor: line }]}>
      <View style={[styles.half, layout.row]}>
        <IconButton icon="close" label={t('files.select.leave')} onPress={onLeave} />
        <Text variant="title" strong aria-live="polite" maxFontSizeMultiplier={1.4} style={layout.fill}>
          {t('files.select.count', { number: count })}
        </Text>
        <Button variant="text" label={t('files.select.all')} onPress={onSelectAll} />
      </View>
      <View style={styles.half}>
        {actions.map((action) => (
          <BarAction key={action.label} {...action} disabled={count === 0} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    margin: space.sm,
    marginTop: 0,
    padding: space.xs,
    borderRadius: radius.card,
    borderWidth: StyleSheet.hairlineWidth,
  },
  half: { flexDirection: 'row', flexGrow: 1, flexBasis: 280 },
  action: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: space.sm, borderRadius: radius.field },
});

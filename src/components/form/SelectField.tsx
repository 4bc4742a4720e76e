import { Picker } from '@react-native-picker/picker';
import { Platform, StyleSheet, View } from 'react-native';

import { layout } from '../../styles/layout';
import { usePalette } from '../../styles/theme';
import { radius, space } from '../../styles/tokens';
import { Icon } from '../Icon';
import type { Choice } from '../Segments';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useToggle } from '../useToggle';
import { FieldLabel } from './FieldLabel';
import { FieldNote } from './FieldNote';

interface Props<Value> {
  label: string;
  choices: Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  hint?: string;
  error?: string;
}

/** Looks like a text field. The platform's picker lies unseen over it, or on iOS unfolds as a wheel. */
export function SelectField<Value extends string | number>({
  label,
  choices,
  value,
  onChange,
  ...note
}: Props<Value>) {
  const palette = usePalette();
  const wheel = useToggle();
  const isWheel = Platform.OS === 'ios';
  const chosen = choices.find((choice) => choice.value === value);
  // A picker always rests on an item, and reports no change when that one is picked.
  const items = chosen ? choices : [null, ...choices];

  const face = (
    <>
      <Text variant="title" oneLine style={layout.fill}>
        {chosen?.label}
      </Text>
      <Icon name="menu-down" tone="muted" />
    </>
  );
  const picker = (
    <Picker<Value | ''>
      accessibilityLabel={label}
      prompt={label}
      selectedValue={chosen?.value ?? ''}
      onValueChange={(_, index) => items[index] && onChange(items[index].value)}
      itemStyle={{ color: palette.text }}
      style={!isWheel && styles.unseen}
    >
      {items.map((item) => (
        <Picker.Item key={item?.value ?? ''} value={item?.value ?? ''} label={item?.label ?? ''} />
      ))}
    </Picker>
  );

  return (
    <View>
      <View style={[styles.box, { borderColor: note.error ? palette.bad : palette.outline }]}>
        <FieldLabel label={label} />
        {isWheel ? (
          <Touchable
            aria-label={label}
            aria-valuetext={chosen?.label}
            aria-expanded={wheel.isOn}
            onPress={wheel.isOn ? wheel.turnOff : wheel.turnOn}
            style={styles.face}
          >
            {face}
          </Touchable>
        ) : (
          <View aria-hidden style={styles.face}>
            {face}
          </View>
        )}
        {(!isWheel || wheel.isOn) && picker}
      </View>
      <FieldNote {...note} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { marginTop: 6, borderWidth: 1, borderRadius: radius.field },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    paddingLeft: space.lg - 1,
    paddingRight: space.md,
    borderRadius: radius.field,
  },
  unseen: { position: 'absolute', width: '100%', height: '100%', opacity: 0 },
});

import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../styles/theme';
import { radius, space } from '../../styles/tokens';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldLabel } from './FieldLabel';
import { FieldNote } from './FieldNote';

export interface PickerFieldProps {
  label: string;
  /** The value, as it is shown. */
  text: string;
  icon: IconName;
  onPress: () => void;
  hint?: string;
  error?: string;
}

/** Looks like a text field, and opens a picker. */
export function PickerField({ label, text, icon, onPress, ...note }: PickerFieldProps) {
  const { bad, outline } = usePalette();
  return (
    <View>
      <Touchable
        aria-label={`${label}, ${text}`}
        onPress={() => onPress()}
        style={[styles.field, { borderColor: note.error ? bad : outline }]}
      >
        <FieldLabel label={label} />
        <Text variant="title" style={styles.text}>
          {text}
        </Text>
        <Icon name={icon} size={20} tone="muted" />
      </Touchable>
      <FieldNote {...note} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 50,
    marginTop: 6,
    paddingVertical: space.sm,
    paddingLeft: space.lg - 1,
    paddingRight: space.md,
    borderWidth: 1,
    borderRadius: radius.field,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});

import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { layout } from '../../styles/layout';
import { usePalette } from '../../styles/theme';
import { radius, space } from '../../styles/tokens';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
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
  const backgroundColor = useTheme().colors.background;
  return (
    <View>
      <Touchable
        aria-label={`${label}, ${text}`}
        onPress={() => onPress()}
        style={[styles.field, { borderColor: note.error ? bad : outline }]}
      >
        <Text variant="title" style={layout.fill}>
          {text}
        </Text>
        <Icon name={icon} size={20} tone="muted" />
      </Touchable>
      <Text aria-hidden variant="caption" tone="muted" style={[styles.label, { backgroundColor }]}>
        {label}
      </Text>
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
    paddingLeft: space.lg - 1,
    paddingRight: space.md,
    borderWidth: 1,
    borderRadius: radius.field,
  },
  label: {
    position: 'absolute',
    top: -2,
    left: space.md,
    paddingHorizontal: space.xs,
    pointerEvents: 'none',
  },
});

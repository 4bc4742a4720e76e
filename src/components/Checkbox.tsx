import { StyleSheet } from 'react-native';

import { radius, TOUCH_TARGET } from '../styles/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  /** Spoken, not shown: the box stands in a row or a table that names it. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** Paper's is fixed at 36 points, too small for a thumb, and has an image with no name in it. */
export function Checkbox({ label, value, onChange }: Props) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.box}
    >
      <Icon name={value ? 'checkbox-marked' : 'checkbox-blank-outline'} tone={value ? 'icon' : 'muted'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ box: { padding: (TOUCH_TARGET - 24) / 2, borderRadius: radius.pill } });

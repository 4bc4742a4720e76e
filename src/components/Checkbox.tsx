import { StyleSheet, View } from 'react-native';
import { Checkbox as PaperCheckbox } from 'react-native-paper';

import { usePalette } from '../styles/theme';
import { TOUCH_TARGET } from '../styles/tokens';

/** What Paper's box lacks of a thumb's width, on each side. */
const MARGIN = (TOUCH_TARGET - 36) / 2;

interface Props {
  /** Spoken, not shown: the box stands in a row or a table that names it. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Checkbox({ label, value, onChange }: Props) {
  return (
    <View style={styles.target}>
      {/* The iOS variant draws nothing while it is unchecked. */}
      <PaperCheckbox.Android
        aria-label={label}
        aria-checked={value}
        status={value ? 'checked' : 'unchecked'}
        color={usePalette().icon}
        hitSlop={MARGIN}
        onPress={() => onChange(!value)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ target: { padding: MARGIN } });

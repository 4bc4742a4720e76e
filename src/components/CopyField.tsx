import { StyleSheet, View } from 'react-native';

import { useText } from '../locales/useText';
import { usePalette } from '../styles/theme';
import { radius, space } from '../styles/tokens';
import { CopyButton } from './CopyButton';
import { Fact } from './Fact';
import { IconButton } from './IconButton';
import { useToggle } from './useToggle';

interface Props {
  label: string;
  value: string;
  /** Masked until the user asks to see it. */
  secret?: boolean;
}

/** A value to take elsewhere, for use inside a card or a dialog. */
export function CopyField({ label, value, secret }: Props) {
  const t = useText();
  const masked = useToggle(secret);
  return (
    <View style={[styles.field, { backgroundColor: usePalette().well }]}>
      <View style={styles.value}>
        <Fact mono label={label} value={masked.isOn ? '••••••••••••' : value} />
      </View>
      {secret && (
        <IconButton
          icon={masked.isOn ? 'eye-outline' : 'eye-off-outline'}
          label={t(masked.isOn ? 'common.showNamed' : 'common.hideNamed', { name: label })}
          onPress={masked.isOn ? masked.turnOff : masked.turnOn}
        />
      )}
      <CopyButton text={value} spokenLabel={t('common.copyNamed', { name: label })} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.field, paddingRight: space.xs },
  value: { flex: 1, paddingVertical: space.sm, paddingLeft: space.md },
});

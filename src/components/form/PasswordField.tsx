import { useController, type FieldValues } from 'react-hook-form';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useText } from '../../locales/useText';
import { space } from '../../styles/tokens';
import { Button } from '../Button';
import { FormField, type FormFieldProps } from './FormField';

/** What the field needs to show a generated password whole. With less, the button moves below it. */
const GENERATED_WIDTH = 206;

interface Props<Values extends FieldValues, Output> extends Omit<FormFieldProps<Values, Output>, 'label'> {
  label?: string;
  generate: () => string;
}

/** For choosing a new password. It is not masked, since a slip in it would go unseen until a login fails. */
export function PasswordField<Values extends FieldValues, Output>({
  label,
  generate,
  ...field
}: Props<Values, Output>) {
  const t = useText();
  const { fontScale } = useWindowDimensions();
  const { onChange } = useController({ control: field.control, name: field.name }).field;
  return (
    <View style={styles.line}>
      <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: GENERATED_WIDTH * fontScale }}>
        <FormField
          mono
          // The first keeps Android's keyboard from learning it.
          keyboardType={Platform.OS === 'android' ? 'visible-password' : 'ascii-capable'}
          {...field}
          label={label ?? t('common.password')}
        />
      </View>
      <Button
        variant="text"
        label={t('common.generate')}
        onPress={() => onChange(generate())}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    columnGap: space.xs,
  },
  button: { marginTop: 9 },
});

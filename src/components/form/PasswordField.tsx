import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useText } from '../../locales/useText';
import { space } from '../../styles/tokens';
import { Button } from '../Button';
import { FormField, type FormFieldProps } from './FormField';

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
  const { onChange } = useController({ control: field.control, name: field.name }).field;
  return (
    <View style={styles.line}>
      <View style={styles.field}>
        <FormField
          mono
          // Keeps Android's keyboard from learning it.
          keyboardType="visible-password"
          {...field}
          label={label ?? t('common.password')}
        />
      </View>
      <Button
        look="text"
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
  /** Wide enough for a generated password. */
  field: { flexGrow: 1, flexBasis: 206 },
  button: { marginTop: 9 },
});

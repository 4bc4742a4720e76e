import { useController, type FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { FormField, type FormFieldProps } from '../../components/form/FormField';
import { useToggle } from '../../components/useToggle';
import { useText } from '../../locales/useText';
import { absolutePathRule } from '../../panel/client/rules';
import { SITES_FOLDER } from '../../panel/files/paths';
import { FolderPicker } from './FolderPicker';

/** A folder on the server, typed or picked. `onChangeText` hears of both. */
export function FolderField<Values extends FieldValues, Output>(props: FormFieldProps<Values, Output>) {
  const t = useText();
  const picking = useToggle();
  const { field } = useController({ control: props.control, name: props.name });

  function browse() {
    Keyboard.dismiss();
    picking.turnOn();
  }

  return (
    <>
      <FormField
        mono
        {...props}
        button={{ icon: 'folder-open-outline', label: t('files.picker.browse'), onPress: browse }}
      />
      {picking.isOn && (
        <FolderPicker
          title={t('files.picker.title')}
          action={t('files.picker.action')}
          start={absolutePathRule.safeParse(field.value).data ?? SITES_FOLDER}
          onDismiss={picking.turnOff}
          onPick={(path) => {
            field.onChange(path);
            props.onChangeText?.(path);
            picking.turnOff();
          }}
        />
      )}
    </>
  );
}

import { useController, type FieldValues } from 'react-hook-form';

import { useDialog } from '../../components/DialogHost';
import { FormField, type FormFieldProps } from '../../components/form/FormField';
import { useText } from '../../locales/useText';
import { SITES_FOLDER } from '../../panel/files/paths';
import { typedPathRule } from '../../panel/files/rules';
import { FolderPicker } from './FolderPicker';

/** A folder on the server, typed or picked. `onChangeText` hears of both. */
export function FolderField<Values extends FieldValues, Output>(props: FormFieldProps<Values, Output>) {
  const t = useText();
  const dialog = useDialog();
  const { field } = useController({ control: props.control, name: props.name });

  const browse = () =>
    dialog.open(
      <FolderPicker
        title={t('files.picker.title')}
        action={t('files.picker.action')}
        start={typedPathRule.safeParse(field.value).data ?? SITES_FOLDER}
        onPick={(path) => {
          field.onChange(path);
          props.onChangeText?.(path);
        }}
      />,
    );

  return (
    <FormField
      mono
      {...props}
      button={{ icon: 'folder-open-outline', label: t('files.picker.browse'), onPress: browse }}
    />
  );
}

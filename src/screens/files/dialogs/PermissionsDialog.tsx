import { Controller } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FormDialog } from '../../../components/form/FormDialog';
import { FormField } from '../../../components/form/FormField';
import { SwitchRow } from '../../../components/form/SwitchRow';
import { Text } from '../../../components/Text';
import { useEditForm } from '../../../hooks/forms/useEditForm';
import { useText } from '../../../locales/useText';
import type { FileEntry } from '../../../panel/files/listing';
import { permissionsEdit } from '../../../state/files/edits';
import { layout } from '../../../styles/layout';
import { space } from '../../../styles/tokens';
import { ModeGrid } from './ModeGrid';

export function PermissionsDialog({ entry }: { entry: FileEntry }) {
  const t = useText();
  const form = useEditForm(permissionsEdit(entry));
  const { control } = form;

  return (
    <FormDialog
      title={t('files.permissions.dialog', { name: entry.name })}
      form={form}
      action={t('common.save')}
    >
      <Controller
        control={control}
        name="perms"
        render={({ field }) => <ModeGrid perms={field.value} onChange={field.onChange} />}
      />
      <View style={styles.fields}>
        <View style={layout.fill}>
          <FormField
            control={control}
            name="perms"
            label={t('files.permissions.mode')}
            mono
            inputMode="numeric"
          />
        </View>
        <View style={layout.fill}>
          <FormField control={control} name="owner" label={t('files.permissions.owner')} mono />
        </View>
      </View>
      <Text variant="caption" tone="muted">
        {t('files.permissions.ownerHint')}
      </Text>
      {entry.isDir && (
        <Controller
          control={control}
          name="isRecursive"
          render={({ field }) => (
            <SwitchRow
              label={t('files.permissions.recursive')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
    </FormDialog>
  );
}

const styles = StyleSheet.create({ fields: { flexDirection: 'row', gap: space.md } });

import { Controller, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { FormDialog } from '../../../components/form/FormDialog';
import { FormField } from '../../../components/form/FormField';
import { SwitchRow } from '../../../components/form/SwitchRow';
import { Text } from '../../../components/Text';
import { useEditForm } from '../../../hooks/forms/useEditForm';
import { useText } from '../../../locales/useText';
import type { FileEntry } from '../../../panel/files/entries';
import { shown } from '../../../panel/files/names';
import { permissionParts, websiteDefaults } from '../../../panel/files/permissions';
import { isBarredToSites } from '../../../panel/files/systemFolders';
import type { Change } from '../../../runtime/change';
import { permissionsEdit, settingPermissions } from '../../../state/files/permissions';
import { layout } from '../../../styles/layout';
import { space } from '../../../styles/tokens';
import { ModeGrid } from './ModeGrid';

export function PermissionsDialog({
  entry,
  onStart,
}: {
  entry: FileEntry;
  onStart: (change: Change) => void;
}) {
  const t = useText();
  const edit = permissionsEdit(entry);
  const form = useEditForm(edit);
  const { control, current } = form;
  const isRecursive = useWatch({ control, name: 'isRecursive' });
  const ownMode = entry.isDir ? 'folderMode' : 'fileMode';

  /** The folder's own values must not spread to all that is inside it, so those that were not edited are cleared. */
  function setRecursive(isOn: boolean) {
    if (!current) return;
    for (const part of permissionParts) {
      const own = edit.values(current)[part];
      if (form.getValues(part) === (isOn ? own : '')) form.setValue(part, isOn ? '' : own);
    }
    form.setValue('isRecursive', isOn);
  }

  function applyDefaults() {
    form.close();
    onStart(settingPermissions.change(websiteDefaults(entry.path)));
  }

  const field = (name: (typeof permissionParts)[number], label = t(`files.permissions.${name}`)) => (
    <View key={name} style={layout.fill}>
      <FormField
        control={control}
        name={name}
        label={label}
        mono
        inputMode={name.endsWith('Mode') ? 'numeric' : 'text'}
      />
    </View>
  );

  return (
    <FormDialog
      title={t('files.permissions.dialog', { name: shown(entry.name) })}
      form={form}
      action={t('common.save')}
    >
      {entry.isDir && (
        <SwitchRow label={t('files.permissions.recursive')} value={isRecursive} onChange={setRecursive} />
      )}
      {isRecursive ? (
        <Text tone="muted">{t('files.permissions.recursiveHint')}</Text>
      ) : (
        <Controller
          control={control}
          name={ownMode}
          render={({ field: { value, onChange } }) => <ModeGrid perms={value} onChange={onChange} />}
        />
      )}
      <View style={styles.fields}>
        {isRecursive ? [field('folderMode'), field('fileMode')] : field(ownMode, t('files.permissions.mode'))}
      </View>
      <View style={styles.fields}>{[field('owner'), field('group')]}</View>
      {entry.isDir && !isBarredToSites(entry.path) && (
        <Button
          variant="outlined"
          icon="web"
          writes
          label={t('files.permissions.defaults')}
          onPress={applyDefaults}
        />
      )}
    </FormDialog>
  );
}

const styles = StyleSheet.create({ fields: { flexDirection: 'row', gap: space.md } });

import { Controller } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { FormDialog } from '../../components/form/FormDialog';
import { FormField } from '../../components/form/FormField';
import { Text } from '../../components/Text';
import { useEditForm } from '../../hooks/forms/useEditForm';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import { useText } from '../../locales/useText';
import type { Site } from '../../panel/sites/sites';
import { servedFolderEdit } from '../../state/sites/edits';
import { servableFoldersQuery } from '../../state/sites/queries';
import { space } from '../../styles/tokens';

const MOST_SUGGESTIONS = 8;

export function ServedFolderDialog({ site }: { site: Site }) {
  const t = useText();
  const form = useEditForm(servedFolderEdit(site));
  const suggestions = usePanelQuery(servableFoldersQuery(site)).data?.slice(0, MOST_SUGGESTIONS) ?? ['/'];

  return (
    <FormDialog title={t('sites.folder.title')} form={form} action={t('common.save')}>
      <Text tone="muted">{t('sites.folder.about')}</Text>
      <FormField
        mono
        keyboardType="url"
        control={form.control}
        name="folder"
        label={t('sites.folder.label')}
        hint={t('sites.folder.hint', { path: site.path })}
        onSubmitEditing={form.submit}
      />
      <Controller
        control={form.control}
        name="folder"
        render={({ field }) => (
          <View role="radiogroup" aria-label={t('sites.folder.suggestions')} style={styles.chips}>
            {suggestions.map((folder) => (
              <Chip
                key={folder}
                role="radio"
                label={folder}
                selected={field.value === folder}
                onPress={() => field.onChange(folder)}
              />
            ))}
          </View>
        )}
      />
    </FormDialog>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm } });

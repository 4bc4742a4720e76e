import { Controller } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FormDialog } from '../../components/form/FormDialog';
import { FormField } from '../../components/form/FormField';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useEditForm } from '../../hooks/forms/useEditForm';
import type { Site } from '../../panel/sites/sites';
import { documentsEdit } from '../../state/sites/edits';
import { useText } from '../../locales/useText';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';

const movedUp = (names: string[], index: number) => [
  ...names.slice(0, index - 1),
  ...names.slice(index - 1, index + 1).reverse(),
  ...names.slice(index + 1),
];

function DocumentList({ listed, onChange }: { listed: string[]; onChange: (names: string[]) => void }) {
  const t = useText();
  return (
    <View>
      {listed.map((name, index) => (
        <View key={name} style={styles.document}>
          <Text mono tone="accent" style={styles.place}>
            {index + 1}
          </Text>
          <Text mono oneLine style={layout.fill}>
            {name}
          </Text>
          <IconButton
            icon="arrow-up"
            label={t('sites.documents.moveUp', { name })}
            disabled={index === 0}
            onPress={() => onChange(movedUp(listed, index))}
          />
          <IconButton
            icon="close"
            label={t('sites.documents.remove', { name })}
            onPress={() => onChange(listed.filter((other) => other !== name))}
          />
        </View>
      ))}
    </View>
  );
}

export function DocumentsDialog({ site }: { site: Site }) {
  const t = useText();
  const form = useEditForm(documentsEdit(site));
  const addTyped = form.handleSubmit(({ names }) => {
    form.setValue('listed', names, { shouldDirty: true });
    form.setValue('typed', '');
  });

  return (
    <FormDialog title={t('sites.documents.title')} form={form} action={t('common.save')}>
      <Text tone="muted">{t('sites.documents.about')}</Text>
      <Controller
        control={form.control}
        name="listed"
        render={({ field }) => <DocumentList listed={field.value} onChange={field.onChange} />}
      />
      <FormField
        control={form.control}
        name="typed"
        label={t('sites.documents.another')}
        mono
        onSubmitEditing={() => addTyped()}
        button={{ icon: 'plus', label: t('sites.documents.add'), onPress: addTyped }}
      />
    </FormDialog>
  );
}

const styles = StyleSheet.create({
  document: { flexDirection: 'row', alignItems: 'center' },
  place: { minWidth: space.xl },
});

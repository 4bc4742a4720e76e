import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FormDialog } from '../../components/form/FormDialog';
import { FormField } from '../../components/form/FormField';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useChangeForm } from '../../hooks/forms/useChangeForm';
import type { Site } from '../../panel/sites/sites';
import { documentsChange } from '../../state/sites/settingChanges';
import { useText } from '../../locales/useText';
import { documentsFormRule } from '../../panel/sites/rules';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';

const movedUp = (names: string[], index: number) => [
  ...names.slice(0, index - 1),
  ...names.slice(index - 1, index + 1).reverse(),
  ...names.slice(index + 1),
];

export function DocumentsDialog({ site, current }: { site: Site; current: string[] }) {
  const t = useText();
  const form = useChangeForm({
    rule: documentsFormRule,
    defaults: { listed: current, typed: '' },
    change: (values) => documentsChange(site, values.names),
  });
  const { value: listed, onChange } = useController({ control: form.control, name: 'listed' }).field;
  const addTyped = form.handleSubmit(({ names }) => {
    onChange(names);
    form.setValue('typed', '');
  });

  return (
    <FormDialog title={t('sites.documents.title')} form={form} action={t('common.save')}>
      <Text tone="muted">{t('sites.documents.about')}</Text>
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

import { useState } from 'react';
import { Controller } from 'react-hook-form';

import { useDialog } from '../../components/DialogHost';
import { FormField } from '../../components/form/FormField';
import { FormScreen } from '../../components/form/FormScreen';
import { PasswordField } from '../../components/form/PasswordField';
import { SelectField } from '../../components/form/SelectField';
import { usePasswordGenerator } from '../../hooks/app/usePasswordGenerator';
import { databaseCreation } from '../../state/databases/changes';
import { useChangeForm } from '../../hooks/forms/useChangeForm';
import { useText } from '../../locales/useText';
import { charsets, hostsIn, LOCALHOST, newDatabaseRule, userNameFor } from '../../panel/databases/rules';
import type { ServerScreenProps } from '../routes';
import { AccessField } from './AccessField';
import { LoginDialog } from './LoginDialog';

const charsetChoices = charsets.map((value) => ({ value, label: value }));

export function CreateDatabaseScreen({ route }: ServerScreenProps<'CreateDatabase'>) {
  const { siteId, name = '' } = route.params ?? {};
  const t = useText();
  const dialog = useDialog();
  const generate = usePasswordGenerator();
  const [password] = useState(generate);
  const [userFollowsName, setUserFollowsName] = useState(true);

  const form = useChangeForm({
    rule: newDatabaseRule,
    defaults: { name, username: userNameFor(name), password, access: LOCALHOST, charset: 'utf8mb4' },
    change: (values) => databaseCreation(values, siteId),
    onDone(_result, login) {
      const title = t('databases.create.done', { name: login.name });
      dialog.open(<LoginDialog title={title} login={login} hosts={hostsIn(login.access)} />, form.close);
    },
  });
  const { control, formState } = form;

  function followName(typed: string) {
    if (userFollowsName)
      form.setValue('username', userNameFor(typed), { shouldValidate: formState.isSubmitted });
  }

  return (
    <FormScreen title={t('databases.create.action')} form={form} action={t('common.create')}>
      <FormField
        control={control}
        name="name"
        label={t('databases.create.name')}
        hint={t('databases.create.nameHint')}
        mono
        autoFocus
        returnKeyType="done"
        onChangeText={followName}
      />
      <FormField
        control={control}
        name="username"
        label={t('databases.user')}
        mono
        onChangeText={(typed: string) => setUserFollowsName(typed === '')}
      />
      <PasswordField control={control} name="password" generate={generate} />
      <AccessField control={control} name="access" />
      <Controller
        control={control}
        name="charset"
        render={({ field: { value, onChange } }) => (
          <SelectField
            label={t('databases.create.charset')}
            choices={charsetChoices}
            value={value}
            onChange={onChange}
          />
        )}
      />
    </FormScreen>
  );
}

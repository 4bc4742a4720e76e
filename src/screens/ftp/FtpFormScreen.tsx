import { useRef, useState } from 'react';

import { Card } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { FormField } from '../../components/form/FormField';
import { FormScreen } from '../../components/form/FormScreen';
import { PasswordField } from '../../components/form/PasswordField';
import { usePasswordGenerator } from '../../hooks/app/usePasswordGenerator';
import { ftpCreation, ftpEdit } from '../../state/ftp/changes';
import { useChangeForm } from '../../hooks/forms/useChangeForm';
import { useText } from '../../locales/useText';
import { newUserNameRule } from '../../panel/client/rules';
import { joinPath, SITES_FOLDER } from '../../panel/files/paths';
import { ftpEditRule, newFtpAccountRule } from '../../panel/ftp/rules';
import { FolderField } from '../files/FolderField';
import type { ServerScreenProps } from '../routes';

export function FtpFormScreen({ route }: ServerScreenProps<'FtpForm'>) {
  const { account, site } = route.params ?? {};
  const t = useText();
  const generate = usePasswordGenerator();
  const [defaults] = useState(() => ({
    username: account?.username ?? '',
    password: account ? '' : generate(),
    path: account?.path ?? site?.path ?? '',
    note: account?.note ?? '',
  }));
  const form = useChangeForm({
    rule: account ? ftpEditRule(account) : newFtpAccountRule,
    defaults,
    change: (input) => (account ? ftpEdit(account, input) : ftpCreation(input, site?.id)),
  });
  const hasOwnPath = useRef(defaults.path !== '');

  function suggestPath(typedName: string) {
    if (hasOwnPath.current) return;
    const name = newUserNameRule.safeParse(typedName).data;
    form.setValue('path', name ? joinPath(SITES_FOLDER, name) : '');
    form.clearErrors('path');
  }

  return (
    <FormScreen
      title={t(account ? 'ftp.edit.action' : 'ftp.create.action')}
      form={form}
      action={t(account ? 'common.save' : 'common.create')}
    >
      {account ? (
        <Card>
          <Fact label={t('ftp.username')} value={account.username} />
        </Card>
      ) : (
        <FormField
          mono
          autoFocus
          control={form.control}
          name="username"
          label={t('ftp.username')}
          hint={t('ftp.form.usernameHint')}
          onChangeText={suggestPath}
        />
      )}
      <PasswordField
        control={form.control}
        name="password"
        label={account && t('ftp.form.newPassword')}
        hint={t(account ? 'ftp.form.keepPassword' : 'ftp.form.passwordHint')}
        generate={generate}
      />
      <FolderField
        control={form.control}
        name="path"
        label={t('ftp.path')}
        hint={t(account ? 'ftp.form.movedOwner' : 'ftp.form.newOwner')}
        onChangeText={() => (hasOwnPath.current = true)}
      />
      <FormField control={form.control} name="note" label={t('common.note')} autoCapitalize="sentences" />
    </FormScreen>
  );
}

import { useRef, useState } from 'react';

import { Card } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { FormField } from '../../components/form/FormField';
import { FormScreen } from '../../components/form/FormScreen';
import { usePasswordGenerator } from '../../hooks/app/usePasswordGenerator';
import { useEditForm } from '../../hooks/forms/useEditForm';
import type { FtpAccount } from '../../panel/ftp/accounts';
import { ftpCreation } from '../../state/ftp/changes';
import { useChangeForm } from '../../hooks/forms/useChangeForm';
import { useServer } from '../../hooks/panel/useServer';
import { useText } from '../../locales/useText';
import { newUserNameRule } from '../../panel/client/rules';
import { joinPath, SITES_FOLDER } from '../../panel/files/paths';
import { newFtpAccountRule } from '../../panel/ftp/rules';
import type { SiteRef } from '../../panel/sites/sites';
import { ftpAccountEdit } from '../../state/ftp/edits';
import type { ServerScreenProps } from '../routes';
import { FtpFields } from './FtpFields';

function NewAccountForm({ site, username = '' }: { site?: SiteRef; username?: string }) {
  const t = useText();
  const [password] = useState(usePasswordGenerator());
  const form = useChangeForm({
    rule: newFtpAccountRule(useServer().edition),
    defaults: { username, password, path: site?.path ?? '', note: '' },
    change: (input) => ftpCreation(input, site?.id),
  });
  const hasOwnPath = useRef(site !== undefined);

  function suggestPath(typedName: string) {
    if (hasOwnPath.current) return;
    const name = newUserNameRule.safeParse(typedName).data;
    form.setValue('path', name ? joinPath(SITES_FOLDER, name) : '');
    form.clearErrors('path');
  }

  return (
    <FormScreen title={t('ftp.create.action')} form={form} action={t('common.create')}>
      <FormField
        mono
        autoFocus
        control={form.control}
        name="username"
        label={t('ftp.username')}
        hint={t('ftp.form.usernameHint')}
        onChangeText={suggestPath}
      />
      <FtpFields isNew control={form.control} onChangePath={() => (hasOwnPath.current = true)} />
    </FormScreen>
  );
}

function EditAccountForm({ account }: { account: FtpAccount }) {
  const t = useText();
  const form = useEditForm(ftpAccountEdit(account, useServer().edition));
  return (
    <FormScreen title={t('ftp.edit.action')} form={form} action={t('common.save')}>
      <Card>
        <Fact label={t('ftp.username')} value={account.username} />
      </Card>
      <FtpFields isNew={false} control={form.control} />
    </FormScreen>
  );
}

export function FtpFormScreen({ route }: ServerScreenProps<'FtpForm'>) {
  const { account, ...suggested } = route.params ?? {};
  return account ? <EditAccountForm account={account} /> : <NewAccountForm {...suggested} />;
}

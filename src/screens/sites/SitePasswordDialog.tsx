import { Button } from '../../components/Button';
import { FormDialog } from '../../components/form/FormDialog';
import { FormField } from '../../components/form/FormField';
import { PasswordField } from '../../components/form/PasswordField';
import { Text } from '../../components/Text';
import { usePasswordGenerator } from '../../hooks/app/usePasswordGenerator';
import { useEditForm } from '../../hooks/forms/useEditForm';
import { useStartChange } from '../../hooks/panel/useChanges';
import { useServer } from '../../hooks/panel/useServer';
import { useText } from '../../locales/useText';
import { hasShortPasswords } from '../../panel/sites/password';
import type { Site } from '../../panel/sites/sites';
import { passwordEdit } from '../../state/sites/edits';
import { passwordRemoval } from '../../state/sites/settingChanges';

export function SitePasswordDialog({ site }: { site: Site }) {
  const t = useText();
  const start = useStartChange();
  const generate = usePasswordGenerator();
  const { edition } = useServer();
  const form = useEditForm(passwordEdit(site, edition));
  const isShort = hasShortPasswords(edition);
  const isProtected = form.current?.protection === 'on';

  function remove() {
    form.close();
    void start(passwordRemoval(site));
  }

  return (
    <FormDialog title={t('sites.password.title')} form={form} action={t('common.save')}>
      <Text tone="muted">{t(isProtected ? 'sites.password.replaces' : 'sites.password.about')}</Text>
      <FormField
        mono
        autoFocus={!isProtected}
        control={form.control}
        name="username"
        label={t('ftp.username')}
      />
      <PasswordField
        control={form.control}
        name="password"
        hint={isShort ? t('sites.password.shortHint') : undefined}
        generate={() => generate().slice(0, isShort ? 8 : undefined)}
      />
      {isProtected && (
        <Button writes destructive variant="outlined" label={t('sites.unlock.action')} onPress={remove} />
      )}
    </FormDialog>
  );
}

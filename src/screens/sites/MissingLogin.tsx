import { Button } from '../../components/Button';
import { useDialog } from '../../components/DialogHost';
import { FormDialog } from '../../components/form/FormDialog';
import { FormField } from '../../components/form/FormField';
import { PasswordField } from '../../components/form/PasswordField';
import { Notice } from '../../components/Notice';
import { usePasswordGenerator } from '../../hooks/app/usePasswordGenerator';
import { useChangeForm } from '../../hooks/forms/useChangeForm';
import { useServer } from '../../hooks/panel/useServer';
import { loginAddition } from '../../state/sites/changes';
import { useText } from '../../locales/useText';
import { loginRules, type Login, type LoginKind } from '../../panel/sites/newSite';
import type { Site } from '../../panel/sites/sites';

interface Props {
  site: Site;
  kind: LoginKind;
  login: Login;
  onAdded: (login: Login) => void;
}

function AddLoginDialog({ site, kind, login, onAdded }: Props) {
  const t = useText();
  const generate = usePasswordGenerator();
  const form = useChangeForm({
    rule: loginRules(useServer().edition)[kind],
    defaults: login,
    change: (values) => loginAddition(site, kind, values),
    onDone(_result, values) {
      form.close();
      onAdded(values);
    },
  });

  return (
    <FormDialog title={t(`sites.${kind}.add`)} form={form} action={t('common.add')}>
      <FormField control={form.control} name="name" label={t(`sites.${kind}.name`)} mono />
      <PasswordField control={form.control} name="password" generate={generate} />
    </FormDialog>
  );
}

/** Says that a new site came without its database or FTP account, and adds just that. */
export function MissingLogin(props: Props) {
  const { kind, login } = props;
  const t = useText();
  const dialog = useDialog();
  const add = () => dialog.open(<AddLoginDialog {...props} />);
  return (
    <Notice tone="warning" text={t(`sites.${kind}.missing`, { name: login.name })}>
      <Button variant="text" writes label={t(`sites.${kind}.add`)} onPress={add} />
    </Notice>
  );
}

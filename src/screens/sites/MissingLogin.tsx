import { Button } from '../../components/Button';
import { FormDialog } from '../../components/form/FormDialog';
import { FormField } from '../../components/form/FormField';
import { PasswordField } from '../../components/form/PasswordField';
import { Notice } from '../../components/Notice';
import { useToggle } from '../../components/useToggle';
import { usePasswordGenerator } from '../../hooks/app/usePasswordGenerator';
import { useChangeForm } from '../../hooks/panel/useChangeForm';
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

/** Says that a new site came without its database or FTP account, and adds just that. */
export function MissingLogin({ site, kind, login, onAdded }: Props) {
  const t = useText();
  const adding = useToggle();
  const generate = usePasswordGenerator();
  const { form, submit, failure } = useChangeForm({
    rule: loginRules[kind],
    defaults: login,
    change: (values) => loginAddition(site, kind, values),
    onDone(_result, values) {
      adding.turnOff();
      onAdded(values);
    },
  });

  return (
    <>
      <Notice tone="warning" text={t(`sites.${kind}.missing`, { name: login.name })}>
        <Button variant="text" writes label={t(`sites.${kind}.add`)} onPress={adding.turnOn} />
      </Notice>
      {adding.isOn && (
        <FormDialog
          title={t(`sites.${kind}.add`)}
          onDismiss={adding.turnOff}
          submit={{ ...submit, label: t('common.add') }}
          failure={failure}
        >
          <FormField control={form.control} name="name" label={t(`sites.${kind}.name`)} mono />
          <PasswordField control={form.control} name="password" generate={generate} />
        </FormDialog>
      )}
    </>
  );
}

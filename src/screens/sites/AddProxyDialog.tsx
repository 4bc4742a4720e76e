import { FormDialog } from '../../components/form/FormDialog';
import { FormField } from '../../components/form/FormField';
import { useChangeForm } from '../../hooks/panel/useChangeForm';
import { proxyAddition } from '../../state/sites/routingChanges';
import { useText } from '../../locales/useText';
import { newProxyRule, VISITORS_HOST } from '../../panel/sites/proxyRules';
import type { SiteDialogProps } from './siteDialog';

const fields = ['target', 'path', 'sentHost'] as const;

export function AddProxyDialog({ site, onDismiss }: SiteDialogProps) {
  const t = useText();
  const { form, submit, failure } = useChangeForm({
    rule: newProxyRule,
    defaults: { target: '', path: '/', sentHost: VISITORS_HOST },
    change: (proxy) => proxyAddition(site, proxy),
    onDone: onDismiss,
  });

  return (
    <FormDialog
      title={t('sites.proxies.new')}
      onDismiss={onDismiss}
      submit={{ ...submit, label: t('common.add') }}
      failure={failure}
    >
      {fields.map((name) => (
        <FormField
          key={name}
          control={form.control}
          name={name}
          label={t(`sites.proxies.${name}`)}
          hint={t(`sites.proxies.${name}Hint`)}
          mono
          keyboardType="url"
          autoFocus={name === 'target'}
        />
      ))}
    </FormDialog>
  );
}

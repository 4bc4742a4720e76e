import { Controller } from 'react-hook-form';

import { FormDialog } from '../../components/form/FormDialog';
import { FormField } from '../../components/form/FormField';
import { SwitchRow } from '../../components/form/SwitchRow';
import { useChangeForm } from '../../hooks/forms/useChangeForm';
import { useText } from '../../locales/useText';
import type { Domain } from '../../panel/sites/domainNames';
import { newRedirectRule } from '../../panel/sites/redirectRules';
import type { Site } from '../../panel/sites/sites';
import { redirectChange } from '../../state/sites/routingChanges';

export function AddRedirectDialog({ site, domains }: { site: Site; domains: Domain[] }) {
  const t = useText();
  const form = useChangeForm({
    rule: newRedirectRule(site, domains),
    defaults: { from: '', to: '', isPermanent: true },
    change: (redirect) => redirectChange({ site, redirect }, true),
  });

  return (
    <FormDialog title={t('sites.redirects.new')} form={form} action={t('common.add')}>
      {(['from', 'to'] as const).map((name) => (
        <FormField
          key={name}
          mono
          keyboardType="url"
          autoFocus={name === 'from'}
          control={form.control}
          name={name}
          label={t(`sites.redirects.${name}`)}
          hint={t(`sites.redirects.${name}Hint`)}
        />
      ))}
      <Controller
        control={form.control}
        name="isPermanent"
        render={({ field: { value, onChange } }) => (
          <SwitchRow
            label={t('sites.redirects.permanent')}
            hint={t(value ? 'sites.redirects.permanentHint' : 'sites.redirects.temporaryHint')}
            value={value}
            onChange={onChange}
          />
        )}
      />
    </FormDialog>
  );
}

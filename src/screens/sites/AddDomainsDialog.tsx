import { z } from 'zod';

import { FormDialog } from '../../components/form/FormDialog';
import { useChangeForm } from '../../hooks/panel/useChangeForm';
import { domainsAddition } from '../../state/sites/routingChanges';
import { useText } from '../../locales/useText';
import { domainListRule } from '../../panel/sites/rules';
import { DomainsField } from './DomainsField';
import type { SiteDialogProps } from './siteDialog';

const rule = z.object({ domains: domainListRule });

export function AddDomainsDialog({ site, onDismiss, typed = '' }: SiteDialogProps & { typed?: string }) {
  const t = useText();
  const { form, submit, failure } = useChangeForm({
    rule,
    defaults: { domains: typed },
    change: ({ domains }) => domainsAddition(site, domains),
    onDone: onDismiss,
  });

  return (
    <FormDialog
      title={t('sites.domains.add')}
      onDismiss={onDismiss}
      submit={{ ...submit, label: t('common.add') }}
      failure={failure}
    >
      <DomainsField control={form.control} name="domains" />
    </FormDialog>
  );
}

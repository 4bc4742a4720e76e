import { z } from 'zod';

import { FormDialog } from '../../components/form/FormDialog';
import { useChangeForm } from '../../hooks/forms/useChangeForm';
import type { Site } from '../../panel/sites/sites';
import { domainsAddition } from '../../state/sites/routingChanges';
import { useText } from '../../locales/useText';
import { domainListRule } from '../../panel/sites/rules';
import { DomainsField } from './DomainsField';

const rule = z.object({ domains: domainListRule });

export function AddDomainsDialog({ site, typed = '' }: { site: Site; typed?: string }) {
  const t = useText();
  const form = useChangeForm({
    rule,
    defaults: { domains: typed },
    change: ({ domains }) => domainsAddition(site, domains),
  });

  return (
    <FormDialog title={t('sites.domains.add')} form={form} action={t('common.add')}>
      <DomainsField control={form.control} name="domains" />
    </FormDialog>
  );
}

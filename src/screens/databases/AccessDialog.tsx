import { z } from 'zod';

import { FormDialog } from '../../components/form/FormDialog';
import type { Database } from '../../panel/databases/list';
import { accessChange } from '../../state/databases/changes';
import { accessQuery } from '../../state/databases/queries';
import { useChangeForm } from '../../hooks/forms/useChangeForm';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import { useText } from '../../locales/useText';
import { accessRule } from '../../panel/databases/rules';
import { AccessField } from './AccessField';
import { WaitingDialog } from './WaitingDialog';

const rule = z.object({ access: accessRule });

function AccessForm({ database, title, hosts }: { database: Database; title: string; hosts: string[] }) {
  const t = useText();
  const form = useChangeForm({
    rule,
    defaults: { access: hosts.join(', ') },
    change: ({ access }) => accessChange(database, access),
  });
  return (
    <FormDialog title={title} form={form} action={t('common.save')}>
      <AccessField control={form.control} name="access" autoFocus />
    </FormDialog>
  );
}

/** Saving replaces every host, so the form waits until the present ones are known. */
export function AccessDialog(props: { database: Database }) {
  const t = useText();
  const access = usePanelQuery(accessQuery(props.database));
  const title = t('databases.access.title', { name: props.database.name });
  if (!access.data) return <WaitingDialog title={title} query={access} />;
  return <AccessForm {...props} title={title} hosts={access.data.hosts} />;
}

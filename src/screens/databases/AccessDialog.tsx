import { z } from 'zod';

import { FormDialog } from '../../components/form/FormDialog';
import { accessChange } from '../../state/databases/changes';
import { accessQuery } from '../../state/databases/queries';
import { useChangeForm } from '../../hooks/panel/useChangeForm';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import { useText } from '../../locales/useText';
import { accessRule } from '../../panel/databases/rules';
import { AccessField } from './AccessField';
import type { DatabaseDialogProps } from './dialogs';
import { WaitingDialog } from './WaitingDialog';

const rule = z.object({ access: accessRule });

function AccessForm({
  database,
  onDismiss,
  title,
  hosts,
}: DatabaseDialogProps & { title: string; hosts: string[] }) {
  const t = useText();
  const { form, submit, failure } = useChangeForm({
    rule,
    defaults: { access: hosts.join(', ') },
    change: ({ access }) => accessChange(database, access),
    onDone: onDismiss,
  });
  return (
    <FormDialog
      title={title}
      submit={{ ...submit, label: t('common.save') }}
      failure={failure}
      onDismiss={onDismiss}
    >
      <AccessField control={form.control} name="access" autoFocus />
    </FormDialog>
  );
}

/** Saving replaces every host, so the form waits until the present ones are known. */
export function AccessDialog(props: DatabaseDialogProps) {
  const t = useText();
  const access = usePanelQuery(accessQuery(props.database));
  const title = t('databases.access.title', { name: props.database.name });
  if (!access.data) return <WaitingDialog title={title} query={access} onDismiss={props.onDismiss} />;
  return <AccessForm {...props} title={title} hosts={access.data.hosts} />;
}

import { FormDialog } from '../../components/form/FormDialog';
import { useEditForm } from '../../hooks/forms/useEditForm';
import type { Database } from '../../panel/databases/list';
import { accessEdit } from '../../state/databases/edits';
import { useText } from '../../locales/useText';
import { AccessField } from './AccessField';

export function AccessDialog({ database }: { database: Database }) {
  const t = useText();
  const form = useEditForm(accessEdit(database));
  return (
    <FormDialog
      title={t('databases.access.title', { name: database.name })}
      form={form}
      action={t('common.save')}
    >
      <AccessField control={form.control} name="access" autoFocus />
    </FormDialog>
  );
}

import { FormDialog } from '../../components/form/FormDialog';
import { TypedNameField } from '../../components/form/TypedNameField';
import { Text } from '../../components/Text';
import { useTypedNameForm } from '../../hooks/forms/useTypedNameForm';
import { useStartChange } from '../../hooks/panel/useChanges';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import type { Message } from '../../locales';
import { useText } from '../../locales/useText';
import type { DatabaseRef } from '../../panel/databases/list';
import { restorePlanQuery } from '../../state/databases/queries';
import { databaseRestore } from '../../state/databases/restore';
import { PlanNotices } from '../backups/PlanNotices';

interface Props {
  database: DatabaseRef;
  path: string;
  sourceName: Message;
}

export function RestoreDialog(order: Props) {
  const { name } = order.database;
  const t = useText();
  const start = useStartChange();
  const plan = usePanelQuery(restorePlanQuery(order.database), { gcTime: 0 });
  const { form, isTyped } = useTypedNameForm(name, () =>
    start(databaseRestore({ ...order, way: plan.data?.way })),
  );

  return (
    <FormDialog
      form={form}
      title={t('backups.restore.question', { name })}
      action={t('backups.restore.action')}
      destructive
      disabled={!isTyped || !plan.isSuccess}
    >
      <Text>{t('databases.restoreEffect', { name, source: order.sourceName })}</Text>
      <PlanNotices plan={plan} />
      <TypedNameField control={form.control} name={name} hint={t('backups.restore.canUndo')} autoFocus />
    </FormDialog>
  );
}

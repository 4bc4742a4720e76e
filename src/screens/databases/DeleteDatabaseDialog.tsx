import { FormDialog } from '../../components/form/FormDialog';
import { TypedNameField } from '../../components/form/TypedNameField';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useTypedNameForm } from '../../hooks/forms/useTypedNameForm';
import { useStartChange } from '../../hooks/panel/useChanges';
import { useHasHelper } from '../../hooks/panel/useHelperSocket';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import { useText } from '../../locales/useText';
import type { Database } from '../../panel/databases/list';
import { databaseDeletion, dependantsQuery } from '../../state/databases/deletion';

export function DeleteDatabaseDialog({ database, onDeleted }: { database: Database; onDeleted: () => void }) {
  const { name } = database;
  const t = useText();
  const start = useStartChange();
  const backsUp = useHasHelper();
  const dependants = usePanelQuery(dependantsQuery(database), { gcTime: 0 });
  const { tasks = [], copies = 0, siteLabel } = dependants.data ?? {};
  const going = [
    ...tasks.map((task) => t('databases.delete.task', { name: task.name })),
    ...(copies > 0 ? [t('databases.delete.copies', { count: copies })] : []),
  ];
  const { form, isTyped } = useTypedNameForm(name, async () => {
    const outcome = await start(databaseDeletion(database, { tasks, copies }, backsUp));
    if (outcome.kind === 'done') onDeleted();
  });

  return (
    <FormDialog
      form={{ ...form, opening: dependants.data ? undefined : dependants }}
      title={t('databases.delete.question', { name })}
      action={t('common.delete')}
      destructive
      disabled={!isTyped}
    >
      {backsUp ? (
        <Text>{t('databases.delete.message')}</Text>
      ) : (
        <Notice tone="warning" text={t('databases.delete.oldPanel')} />
      )}
      {going.length > 0 && <Text>{[t('databases.delete.also'), ...going].join('\n• ')}</Text>}
      {siteLabel !== undefined && (
        <Notice tone="warning" text={t('databases.delete.usedBy', { site: siteLabel })} />
      )}
      <TypedNameField control={form.control} name={name} autoFocus />
    </FormDialog>
  );
}

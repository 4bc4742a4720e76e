import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { FormScreen } from '../../components/form/FormScreen';
import { TypedNameField } from '../../components/form/TypedNameField';
import { useImportSource } from '../../hooks/databases/useImportSource';
import { useRuleForm } from '../../hooks/forms/useRuleForm';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import { useText } from '../../locales/useText';
import { databaseImport } from '../../state/databases/import';
import { importPlanQuery } from '../../state/databases/queries';
import { isTypedName } from '../../utils/typedName';
import { PlanNotices } from '../backups/PlanNotices';
import type { ServerScreenProps } from '../routes';
import { ImportEffects } from './ImportEffects';
import { ImportFileCard } from './ImportFileCard';
import { ImportSources } from './ImportSources';

const rule = z.object({ keepsOtherTables: z.boolean(), typed: z.string() });

export function ImportScreen({ route: { params: database } }: ServerScreenProps<'DatabaseImport'>) {
  const { name } = database;
  const t = useText();
  const { source, fromPhone, fromServer, clear, startImport } = useImportSource();
  const [readFraction, setReadFraction] = useState(0);
  const plan = usePanelQuery(
    importPlanQuery(database, source?.path ?? '', ({ done, total }) =>
      setReadFraction((done ?? 0) / (total || 1)),
    ),
    { enabled: source?.path !== undefined, gcTime: 0, staleTime: Infinity },
  );
  const form = useRuleForm({ rule, defaults: { keepsOtherTables: true, typed: '' }, writes: true, onSubmit });
  const [keepsOtherTables, typed] = useWatch({ control: form.control, name: ['keepsOtherTables', 'typed'] });

  function onSubmit() {
    if (!source?.path || !plan.data) return;
    void startImport(databaseImport(database, { ...source, path: source.path }, plan.data, keepsOtherTables));
    form.close();
  }

  function chooseAnother() {
    clear();
    form.reset();
    setReadFraction(0);
  }

  return (
    <FormScreen
      form={form}
      title={t('databases.import.title', { name })}
      action={t('databases.import.action')}
      disabled={!plan.isSuccess || !isTypedName(typed, name)}
    >
      {source ? (
        <ImportFileCard
          source={source}
          file={plan.data?.file}
          readFraction={plan.isFetching ? readFraction : undefined}
          onClear={chooseAnother}
        />
      ) : (
        <ImportSources onPhone={fromPhone} onServerFile={fromServer} />
      )}
      <PlanNotices plan={plan} />
      {plan.data && (
        <>
          <ImportEffects
            name={name}
            plan={plan.data}
            keepsOtherTables={keepsOtherTables}
            onKeep={(keeps) => form.setValue('keepsOtherTables', keeps)}
          />
          <TypedNameField
            control={form.control}
            name={name}
            hint={t(plan.data.way === 'patch' ? 'databases.import.patchHint' : 'backups.restore.canUndo')}
          />
        </>
      )}
    </FormScreen>
  );
}

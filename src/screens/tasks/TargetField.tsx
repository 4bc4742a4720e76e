import { useController } from 'react-hook-form';

import { Button } from '../../components/Button';
import { SelectField } from '../../components/form/SelectField';
import { pendingKey } from '../../components/list/loadable';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import { backupTargetsQuery } from '../../state/tasks/queries';
import { useText } from '../../locales/useText';
import { ALL_TARGETS } from '../../panel/tasks/list';
import type { BackupType } from '../../panel/tasks/targets';
import { retarget, type TaskFormState } from './taskFields';
import { targetLabel } from './taskAppearance';

export function TargetField({ form, type }: { form: TaskFormState; type: BackupType }) {
  const t = useText();
  const { data: names, error, isPaused, refetch } = usePanelQuery(backupTargetsQuery(type));
  const { field, fieldState } = useController({ control: form.control, name: 'target' });
  const targets = names ? [...names, ALL_TARGETS] : [field.value].filter(Boolean);

  return (
    <>
      <SelectField
        label={t(`tasks.${type}.label`)}
        choices={targets.map((value) => ({ value, label: targetLabel(type, value) }))}
        value={field.value}
        onChange={(target) => {
          retarget(form, target);
          form.clearErrors('target');
        }}
        hint={names ? undefined : t(pendingKey(isPaused))}
        error={error?.message ?? fieldState.error?.message}
      />
      {error && <Button variant="outlined" label={t('common.retry')} onPress={refetch} />}
    </>
  );
}

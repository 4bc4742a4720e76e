import { useController, useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { FormField } from '../../components/form/FormField';
import { Notice } from '../../components/Notice';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import { useText } from '../../locales/useText';
import { taskTypes } from '../../panel/tasks/list';
import type { StoredTask } from '../../panel/tasks/stored';
import { TargetField } from './TargetField';
import { retarget, type TaskFormState } from './taskFields';
import { targetLabel } from './taskAppearance';

/** The type, and the script, URL or target that goes with it. */
export function WorkFields({ form, task }: { form: TaskFormState; task?: StoredTask }) {
  const t = useText();
  const { control } = form;
  const { value: type, onChange: setType } = useController({ control, name: 'type' }).field;
  const targetError = useFormState({ control, name: 'target' }).errors.target?.message;
  const isBackup = type === 'site' || type === 'database';

  if (task?.ownBackup) {
    const { kind, name, copies } = task.ownBackup;
    return (
      <Card>
        <Fact label={t(`tasks.type.${kind}`)} value={name} />
        <Fact label={t('tasks.form.copies')} value={String(copies)} />
        <Text variant="caption" tone="muted">
          {t(`tasks.${kind}.copiesElsewhere`)}
        </Text>
      </Card>
    );
  }
  return (
    <>
      {task ? (
        <Card>
          <Fact label={t('tasks.form.type')} value={t(`tasks.type.${type}`)} />
          {isBackup && <Fact label={t(`tasks.${type}.label`)} value={targetLabel(type, task.target)} />}
          {targetError !== undefined && <Notice tone="bad" text={targetError} />}
        </Card>
      ) : (
        <Segments
          label={t('tasks.form.type')}
          perRow={2}
          choices={taskTypes.map((value) => ({ value, label: t(`tasks.type.${value}`) }))}
          value={type}
          onChange={(chosen) => {
            if (chosen !== type) retarget(form, '');
            setType(chosen);
          }}
        />
      )}
      {type === 'script' && (
        <FormField
          mono
          multiline
          control={control}
          name="script"
          label={t('tasks.form.script')}
          hint={t('tasks.form.scriptHint', { user: task?.sudoUser || 'root' })}
          // On any other keyboard, iOS curls quotes and joins two hyphens into a dash.
          keyboardType="ascii-capable"
          style={styles.script}
        />
      )}
      {type === 'url' && (
        <FormField
          mono
          control={control}
          name="url"
          label={t('tasks.form.url')}
          hint={t('tasks.form.urlHint')}
          keyboardType="url"
        />
      )}
      {isBackup && !task && <TargetField form={form} type={type} />}
      {isBackup && (
        <FormField
          control={control}
          name="copies"
          label={t('tasks.form.copies')}
          hint={t('tasks.form.copiesHint')}
          keyboardType="number-pad"
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ script: { minHeight: 132, maxHeight: 260 } });

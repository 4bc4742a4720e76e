import { FormDialog } from '../../components/form/FormDialog';
import { FormField } from '../../components/form/FormField';
import { Notice } from '../../components/Notice';
import { useEditForm } from '../../hooks/forms/useEditForm';
import { useText } from '../../locales/useText';
import { phpName } from '../../panel/sites/php';
import { phpLimitsEdit } from '../../state/sites/edits';

const fields = ['uploadMB', 'memoryMB', 'seconds'] as const;

export function PhpLimitsDialog({ version }: { version: string }) {
  const t = useText();
  const form = useEditForm(phpLimitsEdit(version));

  return (
    <FormDialog title={t('sites.limits.title')} form={form} action={t('common.save')}>
      <Notice text={t('sites.limits.shared', { php: phpName(version) })} />
      {fields.map((name) => (
        <FormField
          key={name}
          mono
          keyboardType="number-pad"
          control={form.control}
          name={name}
          label={t(`sites.limits.${name}`)}
          hint={name === 'seconds' ? undefined : t('sites.limits.zero')}
        />
      ))}
    </FormDialog>
  );
}

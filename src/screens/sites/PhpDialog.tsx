import { FormDialog } from '../../components/form/FormDialog';
import { useChangeForm } from '../../hooks/panel/useChangeForm';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import { phpVersionsQuery } from '../../state/sites/queries';
import { phpChange } from '../../state/sites/settingChanges';
import { useText } from '../../locales/useText';
import { phpChoiceRule } from '../../panel/sites/rules';
import { PhpField } from './PhpField';
import type { SiteDialogProps } from './siteDialog';

export function PhpDialog({ site, onDismiss }: SiteDialogProps) {
  const t = useText();
  const versions = usePanelQuery(phpVersionsQuery);
  const { form, submit, failure } = useChangeForm({
    rule: phpChoiceRule,
    defaults: { version: site.phpVersion },
    change: ({ version }) => phpChange(site, version),
    onDone: onDismiss,
  });

  return (
    <FormDialog
      title={t('sites.php.change')}
      onDismiss={onDismiss}
      submit={{ ...submit, label: t('common.save') }}
      failure={failure}
    >
      <PhpField control={form.control} name="version" versions={versions} hint={t('sites.php.hint')} />
    </FormDialog>
  );
}

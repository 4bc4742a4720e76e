import { FormDialog } from '../../components/form/FormDialog';
import { useChangeForm } from '../../hooks/forms/useChangeForm';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import type { Site } from '../../panel/sites/sites';
import { phpVersionsQuery } from '../../state/sites/queries';
import { phpChange } from '../../state/sites/settingChanges';
import { useText } from '../../locales/useText';
import { phpChoiceRule } from '../../panel/sites/rules';
import { PhpField } from './PhpField';

export function PhpDialog({ site }: { site: Site }) {
  const t = useText();
  const versions = usePanelQuery(phpVersionsQuery);
  const form = useChangeForm({
    rule: phpChoiceRule,
    defaults: { version: site.phpVersion },
    change: ({ version }) => phpChange(site, version),
  });

  return (
    <FormDialog title={t('sites.php.change')} form={form} action={t('common.save')}>
      <PhpField control={form.control} name="version" versions={versions} hint={t('sites.php.hint')} />
    </FormDialog>
  );
}

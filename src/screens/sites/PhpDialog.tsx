import { FormDialog } from '../../components/form/FormDialog';
import { useEditForm } from '../../hooks/forms/useEditForm';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import type { Site } from '../../panel/sites/sites';
import { phpEdit } from '../../state/sites/edits';
import { phpVersionsQuery } from '../../state/sites/queries';
import { useText } from '../../locales/useText';
import { PhpField } from './PhpField';

export function PhpDialog({ site }: { site: Site }) {
  const t = useText();
  const versions = usePanelQuery(phpVersionsQuery);
  const form = useEditForm(phpEdit(site));

  return (
    <FormDialog title={t('sites.php.change')} form={form} action={t('common.save')}>
      <PhpField control={form.control} name="version" versions={versions} hint={t('sites.php.hint')} />
    </FormDialog>
  );
}

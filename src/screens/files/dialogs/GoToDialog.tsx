import { z } from 'zod';

import { FormDialog } from '../../../components/form/FormDialog';
import { FormField } from '../../../components/form/FormField';
import { useRuleForm } from '../../../hooks/forms/useRuleForm';
import { usePanelGetter } from '../../../hooks/panel/useServer';
import { msg } from '../../../locales';
import { useText } from '../../../locales/useText';
import { FieldError } from '../../../panel/client/errors';
import { statPath, type FileEntry } from '../../../panel/files/listing';
import { typedPathRule } from '../../../panel/files/rules';

const rule = z.object({ path: typedPathRule });

interface Props {
  path: string;
  openFolder: (path: string) => void;
  openEntry: (entry: FileEntry) => void;
}

export function GoToDialog({ path: current, openFolder, openEntry }: Props) {
  const t = useText();
  const getPanel = usePanelGetter();
  const form = useRuleForm({
    rule,
    defaults: { path: current },
    async onSubmit({ path }, { signal }) {
      const entry = await statPath(getPanel(), path);
      if (signal.aborted) return;
      if (!entry && path !== '/') throw new FieldError('path', msg('files.goTo.nothing'));
      form.close();
      if (entry) openEntry(entry);
      else openFolder(path);
    },
  });

  return (
    <FormDialog title={t('files.goTo.title')} form={form} action={t('files.goTo.action')}>
      <FormField
        control={form.control}
        name="path"
        label={t('files.details.path')}
        hint={t('files.goTo.hint')}
        mono
        autoFocus
        selectTextOnFocus
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
    </FormDialog>
  );
}

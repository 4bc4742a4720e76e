import { z } from 'zod';

import { FormDialog } from '../../../components/form/FormDialog';
import { FormField } from '../../../components/form/FormField';
import { useRuleForm } from '../../../hooks/forms/useRuleForm';
import { usePathLookup } from '../../../hooks/files/usePathLookup';
import { useText } from '../../../locales/useText';
import { absolutePathRule } from '../../../panel/client/rules';
import type { FileEntry } from '../../../panel/files/listing';
import { errorMessage } from '../../../utils/errorMessage';

const rule = z.object({ path: absolutePathRule });

interface Props {
  path: string;
  openFolder: (path: string) => void;
  openEntry: (entry: FileEntry) => void;
}

export function GoToDialog({ path: current, openFolder, openEntry }: Props) {
  const t = useText();
  const lookup = usePathLookup();
  const form = useRuleForm({
    rule,
    defaults: { path: current },
    async onSubmit({ path }): Promise<void> {
      const onError = (error: unknown) => form.setError('path', { message: errorMessage(error) });
      await lookup.mutateAsync(path, { onSuccess: arrive }).catch(onError);
    },
  });

  function arrive(entry: FileEntry | null, path: string): void {
    if (!entry && path !== '/') return form.setError('path', { message: t('files.goTo.nothing') });
    form.close();
    if (entry) openEntry(entry);
    else openFolder(path);
  }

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

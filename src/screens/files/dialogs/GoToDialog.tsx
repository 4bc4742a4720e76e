import { z } from 'zod';

import { FormDialog } from '../../../components/form/FormDialog';
import { FormField } from '../../../components/form/FormField';
import { useRuleForm } from '../../../hooks/app/useRuleForm';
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
  onDismiss: () => void;
}

export function GoToDialog({ path: current, openFolder, openEntry, onDismiss }: Props) {
  const t = useText();
  const { control, handleSubmit, setError } = useRuleForm(rule, { path: current });
  const lookup = usePathLookup();

  function arrive(entry: FileEntry | null, path: string) {
    if (!entry && path !== '/') return setError('path', { message: t('files.goTo.nothing') });
    onDismiss();
    if (entry) openEntry(entry);
    else openFolder(path);
  }
  const go = handleSubmit(({ path }) =>
    lookup.mutate(path, {
      onSuccess: arrive,
      onError: (error) => setError('path', { message: errorMessage(error) }),
    }),
  );

  return (
    <FormDialog
      title={t('files.goTo.title')}
      submit={{ label: t('files.goTo.action'), loading: lookup.isPending, onPress: go }}
      onDismiss={onDismiss}
    >
      <FormField
        control={control}
        name="path"
        label={t('files.details.path')}
        hint={t('files.goTo.hint')}
        mono
        autoFocus
        selectTextOnFocus
        returnKeyType="go"
        onSubmitEditing={() => go()}
      />
    </FormDialog>
  );
}

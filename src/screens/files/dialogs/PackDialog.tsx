import { useState } from 'react';
import { z } from 'zod';

import { FormDialog } from '../../../components/form/FormDialog';
import { FormField } from '../../../components/form/FormField';
import { Segments } from '../../../components/Segments';
import { useRuleForm } from '../../../hooks/forms/useRuleForm';
import { packing } from '../../../state/files/archiving';
import { useText } from '../../../locales/useText';
import { archiveFormats, archiveName, type ArchiveFormat } from '../../../panel/files/archives';
import type { Folder } from '../../../panel/files/listing';
import { suggestName, unusedIn } from '../../../panel/files/naming';
import { nameOf } from '../../../panel/files/paths';
import { newNameRule } from '../../../panel/files/rules';
import { nameOrCount, type Selection } from '../../../panel/files/selection';
import type { Change } from '../../../runtime/change';

interface Props {
  selection: Selection;
  folder: Folder;
  onStart: (change: Change) => void;
}

export function PackDialog({ selection, folder, onStart }: Props) {
  const t = useText();
  const [format, setFormat] = useState<ArchiveFormat>('zip');
  const subject = selection.length > 1 ? nameOf(folder.path) : selection[0].name;
  const form = useRuleForm({
    rule: z.object({
      name: newNameRule.overwrite((name) => archiveName(name, format)).check(unusedIn(folder)),
    }),
    defaults: { name: suggestName(archiveName(subject, format), folder) },
    writes: true,
    onSubmit({ name }) {
      form.close();
      onStart(packing(selection, name, format));
    },
  });
  const { control, getValues, setValue } = form;

  function chooseFormat(chosen: ArchiveFormat) {
    setFormat(chosen);
    setValue('name', archiveName(getValues('name').trim(), chosen));
  }

  return (
    <FormDialog
      title={t('files.pack.dialog', { name: nameOrCount(selection) })}
      form={form}
      action={t('files.pack.as', { format })}
    >
      <Segments
        label={t('files.pack.format')}
        choices={archiveFormats.map((value) => ({ value, label: value }))}
        value={format}
        onChange={chooseFormat}
      />
      <FormField
        control={control}
        name="name"
        label={t('files.pack.name')}
        hint={t('files.pack.hint')}
        mono
        onChangeText={(name: string) =>
          setFormat(archiveFormats.find((extension) => name.endsWith(`.${extension}`)) ?? format)
        }
        onSubmitEditing={form.submit}
      />
    </FormDialog>
  );
}

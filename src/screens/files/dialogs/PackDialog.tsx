import { useState } from 'react';
import { z } from 'zod';

import { FormDialog } from '../../../components/form/FormDialog';
import { FormField } from '../../../components/form/FormField';
import { Segments } from '../../../components/Segments';
import { useRuleForm } from '../../../hooks/forms/useRuleForm';
import { packing } from '../../../state/files/archiving';
import { useText } from '../../../locales/useText';
import { archiveFormats, archiveName, type ArchiveFormat } from '../../../panel/files/archives';
import type { Folder } from '../../../panel/files/entries';
import { namesIn } from '../../../panel/files/listing';
import { freeName, nameOrCount, shown } from '../../../panel/files/names';
import { joinPath, nameOf } from '../../../panel/files/paths';
import { typedNameRule, unusedIn } from '../../../panel/files/rules';
import type { Change } from '../../../runtime/change';

interface Props {
  names: string[];
  folder: Folder;
  onStart: (change: Change) => void;
}

export function PackDialog({ names, folder, onStart }: Props) {
  const t = useText();
  const [format, setFormat] = useState<ArchiveFormat>('zip');
  const subject = shown(names.length > 1 ? nameOf(folder.path) || 'archive' : names.join());
  const form = useRuleForm({
    rule: z.object({
      name: typedNameRule.overwrite((name) => archiveName(name, format)).check(unusedIn(folder)),
    }),
    defaults: { name: freeName(archiveName(subject, format), namesIn(folder)) },
    writes: true,
    onSubmit({ name }) {
      form.close();
      onStart(packing.change({ path: joinPath(folder.path, name), names, format }));
    },
  });
  const { control, getValues, setValue } = form;

  function chooseFormat(chosen: ArchiveFormat) {
    setFormat(chosen);
    setValue('name', archiveName(getValues('name').trim(), chosen));
  }

  return (
    <FormDialog
      title={t('files.pack.dialog', { name: nameOrCount(names) })}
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

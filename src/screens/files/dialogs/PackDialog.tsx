import { useState } from 'react';
import { z } from 'zod';

import { FormDialog } from '../../../components/form/FormDialog';
import { FormField } from '../../../components/form/FormField';
import { Segments } from '../../../components/Segments';
import { useRuleForm } from '../../../hooks/app/useRuleForm';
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
  onDismiss: () => void;
}

export function PackDialog({ selection, folder, onStart, onDismiss }: Props) {
  const t = useText();
  const [format, setFormat] = useState<ArchiveFormat>('zip');
  const subject = selection.length > 1 ? nameOf(folder.path) : selection[0].name;
  const { control, handleSubmit, getValues, setValue } = useRuleForm(
    z.object({ name: newNameRule.overwrite((name) => archiveName(name, format)).check(unusedIn(folder)) }),
    { name: suggestName(archiveName(subject, format), folder) },
  );
  const submit = handleSubmit(({ name }) => onStart(packing(selection, name, format)));

  function chooseFormat(chosen: ArchiveFormat) {
    setFormat(chosen);
    setValue('name', archiveName(getValues('name').trim(), chosen));
  }

  return (
    <FormDialog
      title={t('files.pack.dialog', { name: nameOrCount(selection) })}
      submit={{ label: t('files.pack.as', { format }), writes: true, onPress: submit }}
      onDismiss={onDismiss}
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
        onSubmitEditing={() => submit()}
      />
    </FormDialog>
  );
}

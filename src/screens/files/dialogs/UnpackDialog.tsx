import { useState } from 'react';
import { z } from 'zod';

import { FormDialog } from '../../../components/form/FormDialog';
import { FormField } from '../../../components/form/FormField';
import { Segments } from '../../../components/Segments';
import { useRuleForm } from '../../../hooks/forms/useRuleForm';
import { unpacking, unpackingInPlace } from '../../../state/files/archiving';
import { useText } from '../../../locales/useText';
import type { FileEntry, Folder } from '../../../panel/files/listing';
import { suggestName, unusedIn } from '../../../panel/files/naming';
import { splitExtension } from '../../../panel/files/paths';
import { newNameRule } from '../../../panel/files/rules';
import type { Change } from '../../../runtime/change';

const places = ['newFolder', 'thisFolder'] as const;

interface Props {
  archive: FileEntry;
  folder: Folder;
  onStart: (change: Change) => void;
}

export function UnpackDialog({ archive, folder, onStart }: Props) {
  const t = useText();
  const [place, setPlace] = useState<(typeof places)[number]>('newFolder');
  const isInPlace = place === 'thisFolder';

  const form = useRuleForm({
    rule: z.object({
      name: isInPlace ? z.string() : newNameRule.check(unusedIn(folder)),
      password: z.string(),
    }),
    defaults: { name: suggestName(splitExtension(archive.name).stem, folder), password: '' },
    writes: true,
    onSubmit({ name, password }) {
      form.close();
      onStart(isInPlace ? unpackingInPlace(archive, password) : unpacking(archive, name, password));
    },
  });

  return (
    <FormDialog
      title={t('files.unpack.dialog', { name: archive.name })}
      form={form}
      action={t('files.unpack.action')}
    >
      <Segments
        label={t('files.unpack.into')}
        choices={places.map((value) => ({ value, label: t(`files.unpack.${value}`) }))}
        value={place}
        onChange={setPlace}
      />
      {!isInPlace && (
        <FormField
          control={form.control}
          name="name"
          label={t('files.unpack.folderName')}
          hint={t('files.create.inFolder', { folder: folder.path })}
          mono
        />
      )}
      {archive.name.endsWith('.zip') && (
        <FormField
          control={form.control}
          name="password"
          label={t('common.password')}
          hint={t('files.unpack.passwordHint')}
          secret
        />
      )}
    </FormDialog>
  );
}

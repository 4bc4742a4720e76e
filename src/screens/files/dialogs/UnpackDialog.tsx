import { useState } from 'react';
import { z } from 'zod';

import { FormDialog } from '../../../components/form/FormDialog';
import { FormField } from '../../../components/form/FormField';
import { Segments } from '../../../components/Segments';
import { useRuleForm } from '../../../hooks/app/useRuleForm';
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
  onDismiss: () => void;
}

export function UnpackDialog({ archive, folder, onStart, onDismiss }: Props) {
  const t = useText();
  const [place, setPlace] = useState<(typeof places)[number]>('newFolder');
  const isInPlace = place === 'thisFolder';

  const { control, handleSubmit } = useRuleForm(
    z.object({ name: isInPlace ? z.string() : newNameRule.check(unusedIn(folder)), password: z.string() }),
    { name: suggestName(splitExtension(archive.name).stem, folder), password: '' },
  );
  const submit = handleSubmit(({ name, password }) =>
    onStart(isInPlace ? unpackingInPlace(archive, password) : unpacking(archive, name, password)),
  );

  return (
    <FormDialog
      title={t('files.unpack.dialog', { name: archive.name })}
      submit={{ label: t('files.unpack.action'), writes: true, onPress: submit }}
      onDismiss={onDismiss}
    >
      <Segments
        label={t('files.unpack.into')}
        choices={places.map((value) => ({ value, label: t(`files.unpack.${value}`) }))}
        value={place}
        onChange={setPlace}
      />
      {!isInPlace && (
        <FormField
          control={control}
          name="name"
          label={t('files.unpack.folderName')}
          hint={t('files.create.inFolder', { folder: folder.path })}
          mono
        />
      )}
      {archive.name.endsWith('.zip') && (
        <FormField
          control={control}
          name="password"
          label={t('common.password')}
          hint={t('files.unpack.passwordHint')}
          secret
        />
      )}
    </FormDialog>
  );
}

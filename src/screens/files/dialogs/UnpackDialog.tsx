import { Controller, useWatch } from 'react-hook-form';

import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { FormDialog } from '../../../components/form/FormDialog';
import { FormField } from '../../../components/form/FormField';
import { SwitchRow } from '../../../components/form/SwitchRow';
import { Notice } from '../../../components/Notice';
import { Segments } from '../../../components/Segments';
import { Text } from '../../../components/Text';
import { useUnpackForm } from '../../../hooks/files/useUnpackForm';
import { useText } from '../../../locales/useText';
import { holdsOneFile, type NameEncoding } from '../../../panel/files/archives';
import type { FileEntry, Folder } from '../../../panel/files/entries';
import { shown } from '../../../panel/files/names';
import { unpackPlaces } from '../../../panel/files/rules';
import type { Change } from '../../../runtime/change';
import { errorMessage } from '../../../utils/errorMessage';
import { EncodingList } from '../../shared/EncodingList';
import { FolderField } from '../FolderField';

interface Props {
  archive: FileEntry;
  /** The folder on screen. */
  folder: Folder;
  onStart: (change: Change) => void;
}

export function UnpackDialog({ archive, folder, onStart }: Props) {
  const t = useText();
  const { form, zip, zipError } = useUnpackForm(archive, folder, onStart);
  const { control } = form;
  const [place, encoding] = useWatch({ control, name: ['place', 'encoding'] });
  const title = t('files.unpack.title', { name: shown(archive.name) });
  const labelOf = (name: NameEncoding) => t(`files.unpack.encodings.${name}`);

  if (zip && zip.samples.length > 0 && !encoding) {
    return (
      <Dialog title={title}>
        <Text>{t('files.unpack.chooseEncoding')}</Text>
        <EncodingList
          choices={zip.samples.map((choice) => ({ ...choice, sample: choice.names.map(shown).join('\n') }))}
          labelOf={labelOf}
          onChoose={(chosen) => form.setValue('encoding', chosen)}
        />
      </Dialog>
    );
  }

  const option = (name: 'dropWrapper' | 'deleteArchive', hint: string) => (
    <Controller
      control={control}
      name={name}
      render={({ field }) => (
        <SwitchRow
          label={t(`files.unpack.${name}`)}
          hint={hint}
          value={field.value}
          onChange={field.onChange}
        />
      )}
    />
  );

  return (
    <FormDialog title={title} form={form} action={t('files.unpack.action')} disabled={!zip && !zipError}>
      {zipError && <Notice tone="bad" text={errorMessage(zipError)} />}
      <Segments
        label={t('files.unpack.into')}
        choices={unpackPlaces.map((value) => ({ value, label: t(`files.unpack.${value}`) }))}
        value={place}
        onChange={(chosen) => form.setValue('place', chosen)}
      />
      {place === 'newFolder' && (
        <FormField
          control={control}
          name="name"
          label={t('files.unpack.folderName')}
          hint={t('files.create.inFolder', { folder: shown(folder.path) })}
          mono
        />
      )}
      {place === 'otherFolder' && (
        <FolderField
          control={control}
          name="path"
          label={t('files.unpack.folder')}
          hint={t('files.unpack.folderHint')}
        />
      )}
      {encoding && (
        <Button
          variant="outlined"
          icon="translate"
          label={labelOf(encoding)}
          onPress={() => form.setValue('encoding', null)}
        />
      )}
      {zip?.hasPassword && (
        <FormField control={control} name="password" label={t('common.password')} secret />
      )}
      {!holdsOneFile(archive) && option('dropWrapper', t('files.unpack.dropWrapperHint'))}
      {option('deleteArchive', t(folder.hasRecycleBin ? 'files.unpack.toBin' : 'files.unpack.permanently'))}
    </FormDialog>
  );
}

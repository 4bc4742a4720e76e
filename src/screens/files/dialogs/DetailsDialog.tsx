import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { useDialog } from '../../../components/DialogHost';
import { Notice } from '../../../components/Notice';
import { useServices } from '../../../hooks/app/useRuntime';
import { fileDownload } from '../../../state/files/download';
import { useText } from '../../../locales/useText';
import { isArchive } from '../../../panel/files/archives';
import type { FileEntry } from '../../../panel/files/listing';
import { shown } from '../../../panel/files/names';
import type { Change } from '../../../runtime/change';
import { EntryFacts } from '../EntryFacts';
import { isBrokenLink, isPicture, whyNotEditable } from '../kinds';
import { PicturePreview } from '../PicturePreview';

interface Props {
  entry: FileEntry;
  onUnpack: () => void;
  onStart: (change: Change) => void;
}

export function DetailsDialog({ entry, onUnpack, onStart }: Props) {
  const t = useText();
  const dialog = useDialog();
  const { files } = useServices();
  const isReachableFile = !entry.isDir && !isBrokenLink(entry);

  return (
    <Dialog
      title={shown(entry.name)}
      buttons={
        <>
          <Button variant="text" label={t('common.close')} onPress={dialog.close} />
          {isReachableFile && isArchive(entry) && (
            <Button variant="text" writes needsHelper label={t('files.unpack.action')} onPress={onUnpack} />
          )}
          {isReachableFile && (
            <Button
              label={t('common.download')}
              onPress={dialog.closing(() => onStart(fileDownload(files, entry.path)))}
            />
          )}
        </>
      }
    >
      {isPicture(entry) && <PicturePreview entry={entry} />}
      <EntryFacts entry={entry} />
      {isBrokenLink(entry) && <Notice tone="warning" text={t('files.brokenLink')} />}
      {whyNotEditable(entry) === 'tooLarge' && <Notice text={t('files.details.tooLarge')} />}
    </Dialog>
  );
}

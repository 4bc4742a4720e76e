import { msg, t } from '../../locales';
import {
  ARCHIVE_CHECKPOINT,
  archiveName,
  archiveCheckpoint,
  followArchiver,
  pack,
  unpack,
  unpackInPlace,
  type ArchiveFormat,
  type ArchiveCheckpoint,
} from '../../panel/files/archives';
import type { FileEntry } from '../../panel/files/listing';
import { joinPath, nameOf, parentOf } from '../../panel/files/paths';
import { folderOf, type Selection } from '../../panel/files/selection';
import type { Change, Resumer } from '../../runtime/change';
import { changeAt } from './changes';

const archiverJob = ({ work, path }: Pick<ArchiveCheckpoint, 'work' | 'path'>, name = nameOf(path)) => ({
  ...changeAt(path),
  title: msg(work === 'pack' ? 'files.pack.title' : 'files.unpack.title', { name }),
  done: () => msg(work === 'pack' ? 'files.pack.done' : 'files.unpack.done', { name: nameOf(path) }),
  long: true,
});

export const packing = (selection: Selection, name: string, format: ArchiveFormat): Change => ({
  ...archiverJob({ work: 'pack', path: joinPath(folderOf(selection), archiveName(name, format)) }),
  run: (panel, job) => pack(panel, selection, name, format, job),
});

export const unpacking = (archive: FileEntry, name: string, password: string): Change => ({
  ...archiverJob({ work: 'unpack', path: joinPath(parentOf(archive.path), name) }, archive.name),
  run: (panel, job) => unpack(panel, archive, name, password, job),
});

export const unpackingInPlace = (archive: FileEntry, password: string): Change => ({
  ...archiverJob({ work: 'unpack', path: parentOf(archive.path) }, archive.name),
  confirm: {
    title: t('files.unpack.question'),
    message: t('files.unpack.message', { folder: parentOf(archive.path) }),
    action: t('files.unpack.overwrite'),
    destructive: true,
  },
  run: (panel, job) => unpackInPlace(panel, archive, password, job),
});

export const archiverResumer: Resumer = {
  kind: ARCHIVE_CHECKPOINT,
  resume(data) {
    const checkpoint = archiveCheckpoint.parse(data);
    return { ...archiverJob(checkpoint), run: (panel, job) => followArchiver(panel, checkpoint, job) };
  },
};

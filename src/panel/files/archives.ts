import { z } from 'zod';

import { msg } from '../../locales';
import { FieldError } from '../client/errors';
import type { Panel } from '../client/panel';
import { describeFailure, failureSchema, helperRead } from '../helper';
import { entryIn, placedRowSchema, rowSchema, type FileEntry } from './entries';
import {
  defineFileJob,
  fileErrors,
  keptUserIni,
  nameErrors,
  runFileJob,
  type FileJob,
  type FilesResult,
} from './jobs';
import { askingAboutLinks } from './linkedFolders';
import { isWithin, parentOf, SITES_FOLDER } from './paths';

export const archiveFormats = ['zip', 'tar.gz'] as const;
export type ArchiveFormat = (typeof archiveFormats)[number];

export const isArchive = ({ name, isDir }: FileEntry) =>
  !isDir && /\.(zip|tar|gz|tgz|tbz2?|txz|tar\.(bz2|xz))$/i.test(name);

export const isZip = ({ name }: FileEntry) => /\.zip$/i.test(name);

export const holdsOneFile = ({ name }: FileEntry) => /\.gz$/i.test(name) && !/\.tar\.gz$/i.test(name);

export const archiveName = (typed: string, format: ArchiveFormat) =>
  `${typed.replace(/\.(zip|tar\.gz|tgz)$/i, '')}.${format}`;

/** `path` is the new archive's, and `names` are entries beside it. */
export const packingSchema = z.object({
  path: z.string(),
  names: z.array(z.string()),
  format: z.enum(archiveFormats),
});
export type Packing = z.infer<typeof packingSchema>;

export const unpackingSchema = z.object({
  archive: z.string(),
  /** Made if it is missing. */
  folder: z.string(),
  overwrite: z.boolean().optional(),
  dropWrapper: z.boolean().optional(),
  deleteArchive: z.enum(['toBin', 'permanently']).optional(),
});

export interface Unpacking extends z.infer<typeof unpackingSchema> {
  password?: string;
  encoding?: NameEncoding | null;
}

/** Python's names for the code pages in which Windows writes a zip's names. `utf-8` keeps their bytes. */
const nameEncodings = [
  'gb18030',
  'cp950',
  'cp932',
  'cp949',
  'cp850',
  'cp852',
  'cp866',
  'cp1252',
  'cp1251',
  'utf-8',
] as const;
export type NameEncoding = (typeof nameEncodings)[number];

const packJob = defineFileJob({ name: 'files.pack', result: rowSchema, errors: nameErrors });

const unpackJob = defineFileJob({
  name: 'files.unpack',
  result: z.object({
    rows: z.array(placedRowSchema),
    kept: z.array(z.string()),
    archiveKept: failureSchema.nullable(),
  }),
});

const inspectJob = defineFileJob({
  name: 'files.inspect_zip',
  result: z.object({
    hasPassword: z.boolean(),
    /** Empty if the names are UTF-8. Otherwise a few of them, in each encoding that they could have. */
    samples: z.array(z.object({ encoding: z.enum(nameEncodings), names: z.array(z.string()) })),
  }),
  errors: { wrongPassword: () => new FieldError('password', msg('files.errors.wrongPassword')) },
});

export const inspectZip = (panel: Panel, path: string) =>
  helperRead(panel, inspectJob, { path, encodings: nameEncodings });
export type ZipFacts = Awaited<ReturnType<typeof inspectZip>>;

/** Ahead of the job, so that a form can still show the mistake. */
export async function checkZipPassword(
  panel: Panel,
  path: string,
  { password, encoding }: Pick<Unpacking, 'password' | 'encoding'>,
) {
  await helperRead(panel, { ...inspectJob, secret: true }, { path, encodings: [], password, encoding });
}

/** The archive is root's alone, so that no site serves it with the secrets it contains. */
export async function pack(panel: Panel, packing: Packing, job: FileJob): Promise<FilesResult> {
  const row = await runFileJob(panel, packJob, packing, job);
  return { verified: true, entries: [entryIn(parentOf(packing.path), row)] };
}

export async function unpack(panel: Panel, unpacking: Unpacking, job: FileJob): Promise<FilesResult> {
  const { archive, folder, password = '', deleteArchive = null } = unpacking;
  const params = {
    archive,
    folder,
    password,
    deleteArchive,
    encoding: unpacking.encoding ?? null,
    overwrite: Boolean(unpacking.overwrite),
    dropWrapper: Boolean(unpacking.dropWrapper),
    ownerIfRoot: isWithin(folder, SITES_FOLDER) ? 'www' : null,
  };
  const { rows, kept, archiveKept } = await askingAboutLinks(job, (linkTargets) =>
    runFileJob(panel, { ...unpackJob, secret: password !== '' }, { ...params, linkTargets }, job),
  );
  const warnings = keptUserIni(kept);
  if (archiveKept)
    warnings.push(msg('files.unpack.archiveKept', { reason: describeFailure(archiveKept, fileErrors) }));
  return {
    verified: true,
    warnings,
    entries: rows,
    removedPaths: deleteArchive && !archiveKept ? [archive] : [],
  };
}

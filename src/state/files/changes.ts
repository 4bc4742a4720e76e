import { z } from 'zod';

import type { PickedFile } from '../../device/services';
import { msg } from '../../locales';
import { parseOrThrow } from '../../panel/client/rules';
import { createEntry } from '../../panel/files/create';
import { shown } from '../../panel/files/names';
import { nameRule } from '../../panel/files/rules';
import { joinPath, nameOf } from '../../panel/files/paths';
import { uploadFile } from '../../panel/files/upload';
import { defineFileChange } from './fileChange';

const creationSchema = z.object({ path: z.string(), isDir: z.boolean() });

export const creating = defineFileChange(
  'files.create',
  creationSchema,
  ({ path, isDir }: z.infer<typeof creationSchema>) => ({
    paths: [path],
    title: msg('files.create.title', { name: shown(nameOf(path)) }),
    run: (panel, job) => createEntry(panel, path, isDir, job),
    done: () => msg('files.create.done', { name: shown(nameOf(path)) }),
  }),
);

export const entryCreation = (folder: string, name: string, isDir: boolean) =>
  creating.change({ path: joinPath(folder, name), isDir });

const uploadSchema = z.object({
  folder: z.string(),
  file: z.object({ uri: z.string(), name: z.string(), sizeBytes: z.number() }),
});

export const uploading = defineFileChange(
  'files.upload',
  uploadSchema,
  ({ file, folder }: z.infer<typeof uploadSchema>) => ({
    paths: [joinPath(folder, file.name)],
    title: msg('files.upload.title', { name: shown(file.name) }),
    // A document provider chooses the name, and a slash in it would lead to another folder.
    run: async (panel, job) =>
      uploadFile(panel, file, joinPath(folder, parseOrThrow(nameRule, file.name)), job),
    done: () => msg('files.upload.done', { name: shown(file.name) }),
    long: true,
    cancellable: true,
  }),
);

export const fileUpload = (file: PickedFile, folder: string) => uploading.change({ file, folder });

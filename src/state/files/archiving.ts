import { msg, t } from '../../locales';
import {
  pack,
  packingSchema,
  unpack,
  unpackingSchema,
  type Packing,
  type Unpacking,
} from '../../panel/files/archives';
import { shown } from '../../panel/files/names';
import { joinPath, nameOf, parentOf } from '../../panel/files/paths';
import { defineFileChange } from './fileChange';

export const packing = defineFileChange('files.pack', packingSchema, (request: Packing) => {
  const { path, names } = request;
  const name = shown(nameOf(path));
  return {
    paths: [path, ...names.map((packed) => joinPath(parentOf(path), packed))],
    title: msg('files.pack.title', { name }),
    run: (panel, job) => pack(panel, request, job),
    done: () => msg('files.pack.done', { name }),
    long: true,
    cancellable: true,
  };
});

export const unpacking = defineFileChange('files.unpack', unpackingSchema, (request: Unpacking) => {
  const { archive, folder, overwrite } = request;
  const target = shown(nameOf(folder) || folder);
  return {
    paths: [archive, folder],
    title: msg('files.unpack.title', { name: shown(nameOf(archive)) }),
    ...(overwrite && {
      confirm: {
        title: t('files.unpack.question', { name: target }),
        message: t('files.unpack.message', { folder: shown(folder) }),
        action: t('files.unpack.overwrite'),
        destructive: true,
      },
    }),
    run: (panel, job) => unpack(panel, request, job),
    done: () => msg('files.unpack.done', { name: target }),
    long: true,
    cancellable: true,
  };
});

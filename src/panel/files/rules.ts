import { z } from 'zod';

import { t, translate } from '../../locales';
import { typedText } from '../client/rules';
import type { NameEncoding } from './archives';
import type { Folder } from './entries';
import { nameTaken } from './jobs';
import { entryNamed } from './listing';
import { fitsInName } from './names';
import { joinPath } from './paths';
import { permissionParts } from './permissions';

/** All that Linux allows. */
export const nameRule = z
  .string()
  .min(1, { error: () => t('files.refused.noName') })
  .refine((name) => !name.includes('/') && !name.includes('\0'), { error: () => t('files.refused.slash') })
  .refine((name) => name !== '.' && name !== '..', { error: () => t('files.refused.dots') })
  .refine(fitsInName, { error: () => t('helper.errors.nameTooLong') });

/** Not folded like other typed text: full-width brackets and the like are meant in a name. */
export const typedNameRule = z
  .string()
  .overwrite((name) => name.replace(/[\u200b\u200e\u200f\u202a-\u202e\ufeff]/g, '').trim())
  .pipe(nameRule);

export const unusedIn = (folder: Folder) =>
  z.refine<string>((name) => !entryNamed(folder, name), {
    error: ({ input }) => translate(nameTaken(joinPath(folder.path, String(input)))),
  });

/** Unlike a site's root, it may lead through a name such as `v1..2`. */
export const pathRule = z
  .string()
  .overwrite((path) => path.replace(/\/(\.?\/)+/g, '/').replace(/(.)\/$/, '$1'))
  .refine((path) => path.startsWith('/'), { error: () => t('rules.pathAbsolute') })
  .refine((path) => !path.split('/').includes('..'), { error: () => t('rules.pathDots') });

export const typedPathRule = z.string().trim().pipe(pathRule);

const modeRule = typedText
  .overwrite((mode) => mode.replace(/^0(?=\d{3,4}$)/, ''))
  .regex(/^([0-7]{3,4})?$/, { error: () => t('files.permissions.badMode') });
const accountRule = typedText.regex(/^(\w[\w.$-]{0,31})?$/, { error: () => t('files.permissions.badOwner') });

/** An empty field changes nothing. */
export const permissionsRule = z
  .object({
    folderMode: modeRule,
    fileMode: modeRule,
    owner: accountRule,
    group: accountRule,
    isRecursive: z.boolean(),
  })
  .refine((values) => permissionParts.some((part) => values[part]), {
    path: ['root'],
    error: () => t('files.permissions.nothing'),
  });

export const unpackPlaces = ['newFolder', 'thisFolder', 'otherFolder'] as const;

export function unpackRule(folder: Folder, hasPassword: boolean) {
  const anywhere = z.object({
    name: z.string(),
    path: z.string(),
    password: z.string().min(hasPassword ? 1 : 0, { error: () => t('files.unpack.needsPassword') }),
    encoding: z.custom<NameEncoding | null>(),
    dropWrapper: z.boolean(),
    deleteArchive: z.boolean(),
  });
  return z.discriminatedUnion('place', [
    anywhere.extend({ place: z.literal('newFolder'), name: typedNameRule.check(unusedIn(folder)) }),
    anywhere.extend({ place: z.literal('thisFolder') }),
    anywhere.extend({ place: z.literal('otherFolder'), path: typedPathRule }),
  ]);
}

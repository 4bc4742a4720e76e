import { z } from 'zod';

import { t } from '../../locales';
import type { Edition } from '../client/edition';
import { typedText } from '../client/rules';
import { isNeededByServer } from './systemFolders';

const LONGEST_NAME_BYTES = 255;

export const fitsInName = (text: string) => new TextEncoder().encode(text).length <= LONGEST_NAME_BYTES;

function describe(character = '') {
  if (/\p{Zs}/u.test(character)) return t('files.refused.space');
  return /[\s\p{C}]/u.test(character) ? t('files.refused.invisible') : `“${character}”`;
}

/** Refuses a text by naming the first character in it that the pattern finds. */
const without = (pattern: RegExp, reason: 'inName' | 'inShell' | 'inArchive' | 'inPattern') =>
  z.refine<string>((text) => !pattern.test(text), {
    error: ({ input }) => t(`files.refused.${reason}`, { what: describe(pattern.exec(String(input))?.[0]) }),
  });

export const shellSyntax = /[\s\p{Cc}"'`$&|;<>()[\]{}*?\\]/u;
const unquotedInShell = without(shellSyntax, 'inShell');

/** For a path that the panel puts into a root shell's command as it is. */
export const unquotedRule = z.string().check(unquotedInShell);

/** For a text that it puts there between single quotes. */
export const quotedRule = z.string().check(without(/'/, 'inShell'));

const harmlessToMeasure = z.string().check(without(/[\p{Cc}"'`$&|;<>{}*?\\]| -\S/u, 'inShell'));

/**
 * For what is copied or packed, which BaoTa first hands to `du` and `find` as it is. A space or a bracket
 * only makes those fail, unless an option such as `-delete` follows.
 */
export const measuredRule = ({ family }: Edition) => (family === 'baota' ? harmlessToMeasure : z.string());

/** For what is deleted, moved or renamed. The panel's own guard misses some of these, and every link. */
export const removableRule = z.string().refine((path) => !isNeededByServer(path), {
  error: ({ input }) => t('files.refused.system', { path: String(input) }),
});

export const movedNameRule = z.string().check(without(/[\\&*|;"'<>]/, 'inName'));

export const uploadedNameRule = z.string().check(without(/[\p{Cc}/\\&;<>]/u, 'inName'));

/** Names are sent in one list with commas, and zip and tar take a leading dash for an option. */
export const packedNameRule = quotedRule.check(without(/^-|[,\\]/, 'inArchive'));

/** unzip reads its archive's path as a pattern. */
export const archivePathRule = z.string().check(without(/[*?[\\]/, 'inPattern'));

/** Not folded like other typed text: full-width brackets and the like are meant in a name. */
export const nameRule = z
  .string()
  .overwrite((name) => name.replace(/[\u200b\u200e\u200f\u202a-\u202e\ufeff]/g, '').trim())
  .min(1, { error: () => t('files.refused.noName') })
  .check(without(/[\p{Cc}/]/u, 'inName'))
  .refine((name) => !name.endsWith('.'), { error: () => t('files.refused.endsInDot') })
  .refine(fitsInName, { error: () => t('files.refused.longName') })
  .pipe(movedNameRule);

/** The panel sets the owner of whatever it makes with an unquoted command. */
export const newNameRule = nameRule.check(unquotedInShell);

export const permissionsRule = z.object({
  perms: typedText
    .overwrite((mode) => mode.replace(/^0(?=\d{3}$)/, ''))
    .regex(/^[0-7]{3}$/, { error: () => t('files.permissions.badMode') }),
  owner: typedText.regex(/^\w[\w.-]{0,31}$/, { error: () => t('files.permissions.badOwner') }),
  isRecursive: z.boolean(),
});

export type Permissions = z.infer<typeof permissionsRule>;

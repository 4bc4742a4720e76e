import { z } from 'zod';

import { t, verbatim, withMessages } from '../../locales';
import { PanelError } from './errors';

/** Applies a form's own rule once more where the value is sent, since the panel checks almost nothing. */
export function parseOrThrow<Rule extends z.ZodType>(rule: Rule, input: z.input<Rule>): z.output<Rule> {
  const parsed = rule.safeParse(input);
  if (parsed.success) return parsed.data;
  // Zod words its errors when they are first read.
  const { result: reason, messages } = withMessages(() => parsed.error.issues[0]?.message ?? '');
  throw new PanelError('invalid', messages.find(({ text }) => text === reason) ?? verbatim(reason));
}

/** Folds full-width characters, and drops the invisible ones and outer spaces that come with pasted text. */
export const tidy = (typed: string) =>
  typed
    .normalize('NFKC')
    .replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '')
    .trim();

export const typedText = z.string().overwrite(tidy);

/** Takes a number, or digits as they are typed. */
export const wholeNumber = (min: number, max: number) =>
  z
    .union([z.number(), z.string()])
    .transform((value) => tidy(String(value)))
    .refine((digits) => /^\d+$/.test(digits) && Number(digits) >= min && Number(digits) <= max, {
      error: () => t('rules.range', { min, max }),
    })
    .transform(Number);

export const LONGEST_USER_NAME = 16;

/** For new database and FTP users. Names that exist are never held to it. */
export const newUserNameRule = typedText
  .toLowerCase()
  .regex(new RegExp(`^[a-z0-9_]{3,${LONGEST_USER_NAME}}$`), { error: () => t('rules.userName') });

export const absolutePathRule = z
  .string()
  .trim()
  .overwrite((path) => path.replace(/\/+/g, '/').replace(/(.)\/$/, '$1'))
  .refine((path) => path.startsWith('/'), { error: () => t('rules.pathAbsolute') })
  .refine((path) => !path.includes('..'), { error: () => t('rules.pathDots') });

/** For a folder that the panel hands to a root shell unquoted, as it does a site's or an FTP account's. */
export const shellSafePathRule = absolutePathRule
  .regex(/^[A-Za-z0-9._/-]*$/, { error: () => t('rules.pathCharacters') })
  .refine((path) => !/\.(\/|$)/.test(path), { error: () => t('rules.pathEndsInDot') });

export const singleLine = z.string().overwrite((text) => text.replace(/\s+/g, ' ').trim());

export const noteRule = singleLine.max(200, { error: () => t('rules.noteLength') });

import { z } from 'zod';

import { t } from '../../locales';
import { isOlderThan, type Edition } from '../client/edition';
import { newUserNameRule, noteRule, shellSafePathRule, typedText } from '../client/rules';
import { isBarredToFtp } from '../files/systemFolders';

/** A root shell expands these on the way to the FTP server, and BaoTa lists `&lt;` as it does `<`. */
const alteredInPassword = /[$`\\"]|&[lg]t;/;

const anyPasswordRule = typedText
  .regex(/^.{8,64}$/, { error: () => t('ftp.rules.passwordLength') })
  .regex(/^[ -~]*$/, { error: () => t('ftp.rules.passwordAscii') })
  .refine((password) => !alteredInPassword.test(password), {
    error: ({ input }) =>
      t('ftp.rules.passwordAltered', { part: alteredInPassword.exec(String(input))?.[0] ?? '' }),
  });

/** BaoTa 11.8 refuses any other password, but only after it has given the folder to www. */
export const isStrictAboutFtp = (edition: Edition) =>
  edition.family === 'baota' && !isOlderThan(edition, '11.8');

const plainPasswordRule = typedText.regex(/^[a-z\d]{8,20}$/i, { error: () => t('ftp.rules.passwordPlain') });

export const ftpPasswordRule = (edition: Edition) =>
  isStrictAboutFtp(edition) ? plainPasswordRule : anyPasswordRule;

export const ftpPasswordHint = (edition: Edition) =>
  t(isStrictAboutFtp(edition) ? 'ftp.form.plainPasswordHint' : 'ftp.form.passwordHint');

/** Whether the panel would take this stored password again, unaltered. */
export const canBeSentAgain = (password: string, edition: Edition) =>
  isStrictAboutFtp(edition) ? /^[a-z\d]{6,20}$/i.test(password) : !alteredInPassword.test(password);

/** The panel gives the folder to www. It guards few system folders when adding, and none when moving. */
const ftpPathRule = shellSafePathRule.refine((path) => !isBarredToFtp(path), {
  error: () => t('ftp.rules.systemFolder'),
});

export const newFtpAccountRule = (edition: Edition) =>
  z.object({
    username: newUserNameRule,
    password: ftpPasswordRule(edition),
    path: ftpPathRule,
    note: noteRule,
  });

export type FtpAccountInput = z.infer<ReturnType<typeof newFtpAccountRule>>;

const unlessKept = (kept: string, rule: z.ZodType<string, string>) =>
  z.string().transform((typed, context) => {
    if (typed === kept) return kept;
    const result = rule.safeParse(typed);
    if (result.success) return result.data;
    context.addIssue({ code: 'custom', message: result.error.issues[0]?.message });
    return z.NEVER;
  });

/** What stays as it is need not meet our rules. An empty password keeps the present one. */
export const ftpEditRule = (
  account: Omit<FtpAccountInput, 'password'>,
  edition: Edition,
): z.ZodType<FtpAccountInput, FtpAccountInput> =>
  z.object({
    username: z.literal(account.username),
    password: unlessKept('', ftpPasswordRule(edition)),
    path: unlessKept(account.path, ftpPathRule),
    note: unlessKept(account.note, noteRule),
  });

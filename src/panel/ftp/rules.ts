import { z } from 'zod';

import { t } from '../../locales';
import { newUserNameRule, noteRule, shellSafePathRule, typedText } from '../client/rules';
import { isBarredToFtp } from '../files/systemFolders';

/** A root shell expands these on the way to the FTP server, and BaoTa lists `&lt;` as it does `<`. */
export const alteredInPassword = /[$`\\"]|&[lg]t;/;

export const ftpPasswordRule = typedText
  .regex(/^.{8,64}$/, { error: () => t('ftp.rules.passwordLength') })
  .regex(/^[ -~]*$/, { error: () => t('ftp.rules.passwordAscii') })
  .refine((password) => !alteredInPassword.test(password), {
    error: ({ input }) =>
      t('ftp.rules.passwordAltered', { part: alteredInPassword.exec(String(input))?.[0] ?? '' }),
  });

/** The panel gives the folder to www. It guards few system folders when adding, and none when moving. */
const ftpPathRule = shellSafePathRule.refine((path) => !isBarredToFtp(path), {
  error: () => t('ftp.rules.systemFolder'),
});

export const newFtpAccountRule = z.object({
  username: newUserNameRule,
  password: ftpPasswordRule,
  path: ftpPathRule,
  note: noteRule,
});

export type FtpAccountInput = z.infer<typeof newFtpAccountRule>;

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
): z.ZodType<FtpAccountInput, FtpAccountInput> =>
  z.object({
    username: z.literal(account.username),
    password: unlessKept('', ftpPasswordRule),
    path: unlessKept(account.path, ftpPathRule),
    note: unlessKept(account.note, noteRule),
  });

import { z } from 'zod';

import { t } from '../../locales';
import { singleLine, tidy, wholeNumber } from '../client/rules';
import { parsePanelUrl } from '../servers/address';
import { scheduleRule } from './schedule';

const LONGEST_NAME = 120;
const LONGEST_SCRIPT = 50_000;
const LONGEST_URL = 2000;

/** The panel turns each into `[***]` in the file that it runs, even inside a longer word, a URL or a name. */
const censoredWord = /shutdown|init 0|mkfs|mke2fs|passwd|--stdin/;

const uncensored = z.string().refine((text) => !censoredWord.test(text), {
  error: ({ input }) => t('tasks.rules.censored', { word: censoredWord.exec(String(input))?.[0] ?? '' }),
});

const tooLong = (max: number) => ({ error: () => t('tasks.rules.tooLong', { max }) });

const nameRule = singleLine
  .min(1, { error: () => t('tasks.rules.name') })
  .max(LONGEST_NAME, tooLong(LONGEST_NAME))
  // The panel would add such a task, and then refuse every edit of it.
  .refine((name) => !/<.*>/.test(name), { error: () => t('tasks.rules.nameMarkup') });

// A no-break space comes with commands copied from a web page, and is no space to a shell.
const scriptRule = z
  .string()
  .overwrite((script) =>
    script
      .replace(/\r\n?/g, '\n')
      .replace(/\u00a0/g, ' ')
      .trim(),
  )
  .min(1, { error: () => t('tasks.rules.script') })
  .max(LONGEST_SCRIPT, tooLong(LONGEST_SCRIPT))
  .pipe(uncensored);

/** The URL goes to curl in a root shell: `'` would end its quotes, and brackets are curl's own patterns. */
const escapeForCurl = (part: string) =>
  encodeURI(part)
    .replace(/%25(?=[\da-f]{2})/gi, '%')
    .replace(/'/g, '%27');

function parseUrl(typed: string) {
  const parts = /^([a-z]+:\/\/|(?![a-z]+:\/))([^/?#\s]*@)?([^/?#@\s]+)([/?#].*)?$/i.exec(tidy(typed));
  if (!parts || /\p{Surrogate}/u.test(typed)) return '';
  const [, scheme = '', login = '', host = '', rest = ''] = parts;
  const origin = parsePanelUrl(scheme + host);
  if ('fault' in origin) return '';
  return origin.baseUrl.split('://').join(`://${escapeForCurl(login)}`) + escapeForCurl(rest);
}

const urlRule = z
  .string()
  .max(LONGEST_URL, tooLong(LONGEST_URL))
  .transform(parseUrl)
  .pipe(uncensored.min(1, { error: () => t('tasks.rules.url') }));

// It reaches a root shell unquoted.
const targetRule = uncensored
  .min(1, { error: () => t('tasks.rules.target') })
  .regex(/^\w[\w.-]*$/, { error: () => t('tasks.rules.targetCharacters') });

export const copiesRule = wholeNumber(1, 9999);

const everyTask = z.object({ name: nameRule, schedule: scheduleRule });

export const taskRule = z.discriminatedUnion('type', [
  everyTask.extend({ type: z.literal('script'), script: scriptRule }),
  everyTask.extend({ type: z.enum(['site', 'database']), target: targetRule, copies: copiesRule }),
  everyTask.extend({ type: z.literal('url'), url: urlRule }),
]);

export type TaskInput = z.output<typeof taskRule>;

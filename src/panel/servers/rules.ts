import { z } from 'zod';

import { t } from '../../locales';
import { typedText } from '../client/rules';
import { parsePanelUrl } from './address';

const KEY_LENGTH = 32;

const displayNameRule = z
  .string()
  .overwrite((name) => name.replace(/\s+/g, ' ').trim())
  .refine((name) => name !== '' && [...name].length <= 40, { error: () => t('servers.rules.name') });

const panelUrlRule = z.string().transform((typed, context) => {
  const parsed = parsePanelUrl(typed);
  if ('baseUrl' in parsed) return parsed.baseUrl;
  context.addIssue(t(`servers.rules.url.${parsed.fault}`));
  return z.NEVER;
});

const apiKeyRule = (mayBeEmpty: boolean) =>
  typedText
    .overwrite((key) => key.replace(/[\s"'`“”‘’]/g, ''))
    .refine((key) => key.length === KEY_LENGTH || (mayBeEmpty && key === ''), {
      error: ({ input }) => t('servers.rules.keyLength', { length: String(input).length }),
    })
    .regex(/^[\x21-\x7e]*$/, { error: () => t('servers.rules.keyCharacters') });

/** With `hasSavedKey`, an empty key means "keep the saved one". */
export const serverFormRule = (hasSavedKey: boolean) =>
  z.object({
    name: displayNameRule,
    baseUrl: panelUrlRule,
    apiKey: apiKeyRule(hasSavedKey),
    allowSelfSigned: z.boolean(),
  });

export type ServerForm = z.output<ReturnType<typeof serverFormRule>>;

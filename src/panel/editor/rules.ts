import { z } from 'zod';

import { t } from '../../locales';

/** For Save as. Unlike a site's folder, a file may have any name. */
export const newPathRule = z
  .string()
  .trim()
  .overwrite((path) => path.replace(/\/+/g, '/'))
  .refine((path) => path.startsWith('/'), { error: () => t('rules.pathAbsolute') })
  .refine((path) => !path.split('/').includes('..'), { error: () => t('rules.pathDots') })
  .refine((path) => !/\/\.?$/.test(path), { error: () => t('editor.saveAs.noName') });

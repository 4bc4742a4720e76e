import { z } from 'zod';

import { msg, t } from '../../locales';
import { PanelError } from '../../panel/client/errors';
import type { Panel } from '../../panel/client/panel';
import { phpName, readPhpVersion } from '../../panel/sites/php';
import { documentsFormRule, expiryRule, phpChoiceRule } from '../../panel/sites/rules';
import { readDocuments } from '../../panel/sites/settings';
import { readSite, type Site } from '../../panel/sites/sites';
import { formatCalendarDay } from '../../utils/calendarDays';
import { defineEdit } from '../edit';
import { noteEdit } from '../noteEdit';
import { documentsChange, expiryChange, phpChange, siteNoteChange } from './settingChanges';

const rowOf = (site: Site) => async (panel: Panel) => {
  const row = await readSite(panel, site);
  if (!row) throw new PanelError('failed', msg('sites.gone'));
  return row;
};

export const siteNoteEdit = (site: Site) => noteEdit(rowOf(site), (note) => siteNoteChange(site, note));

export const expiryEdit = (site: Site) =>
  defineEdit({
    read: rowOf(site),
    rule: () => z.object({ day: expiryRule }),
    values: ({ expiry }) => ({ day: expiry }),
    describe: ({ expiry }) => (expiry ? formatCalendarDay(expiry) : t('sites.expiry.never')),
    change: ({ day }) => expiryChange(site, day),
  });

export const phpEdit = (site: Site) =>
  defineEdit({
    read: (panel) => readPhpVersion(panel, site),
    rule: () => phpChoiceRule,
    values: (version) => ({ version }),
    describe: phpName,
    change: ({ version }, phpVersion) => phpChange({ ...site, phpVersion }, version),
  });

export const documentsEdit = (site: Site) =>
  defineEdit({
    read: (panel) => readDocuments(panel, site),
    rule: () => documentsFormRule,
    values: (listed) => ({ listed, typed: '' }),
    describe: (listed) => listed.join('\n'),
    change: ({ names }) => documentsChange(site, names),
  });

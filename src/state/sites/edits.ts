import { z } from 'zod';

import { t } from '../../locales';
import type { Edition } from '../../panel/client/edition';
import type { Panel } from '../../panel/client/panel';
import { readableName } from '../../panel/sites/domainNames';
import { readSitePassword, siteLoginRule } from '../../panel/sites/password';
import { phpName, readPhpVersion } from '../../panel/sites/php';
import { NO_LIMIT, phpLimitsRule, readPhpLimits, type PhpLimits } from '../../panel/sites/phpLimits';
import { documentsFormRule, expiryRule, phpChoiceRule } from '../../panel/sites/rules';
import { servedFolderRule, servedFolderSetting } from '../../panel/sites/servedFolder';
import { readDocuments } from '../../panel/sites/settings';
import { requireSite, type Site } from '../../panel/sites/sites';
import { wwwChoices, wwwSetting, type WwwChoice, type WwwPair } from '../../panel/sites/www';
import { formatCalendarDay } from '../../utils/calendarDays';
import { defineEdit } from '../edit';
import { noteEdit } from '../noteEdit';
import { wwwChange } from './routingChanges';
import {
  documentsChange,
  expiryChange,
  passwordChange,
  phpChange,
  phpLimitsChange,
  servedFolderChange,
  siteNoteChange,
} from './settingChanges';

const rowOf = (site: Site) => (panel: Panel) => requireSite(panel, site);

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
    change: ({ version }, current) => ({
      ...phpChange(site, version),
      ...(version === current && { confirm: undefined }),
    }),
  });

export const documentsEdit = (site: Site) =>
  defineEdit({
    read: (panel) => readDocuments(panel, site),
    rule: () => documentsFormRule,
    values: (listed) => ({ listed, typed: '' }),
    describe: (listed) => listed.join('\n'),
    change: ({ names }) => documentsChange(site, names),
  });

export const servedFolderEdit = (site: Site) =>
  defineEdit({
    read: (panel) => servedFolderSetting.read(panel, site),
    rule: () => z.object({ folder: servedFolderRule(site) }),
    values: (folder) => ({ folder }),
    describe: (folder) => folder,
    change: ({ folder }) => servedFolderChange(site, folder),
  });

export const passwordEdit = (site: Site, edition: Edition) =>
  defineEdit({
    read: (panel) => readSitePassword(panel, site),
    rule: () => siteLoginRule(edition),
    values: ({ username }) => ({ username, password: '' }),
    describe: ({ username }) => username,
    change: (login) => passwordChange(site, login),
  });

export function describeLimits({ uploadMB, memoryMB, seconds }: PhpLimits) {
  const sized = (mb: number) => (mb === NO_LIMIT ? t('sites.limits.none') : `${mb} MB`);
  return t('sites.limits.summary', { upload: sized(uploadMB), memory: sized(memoryMB), seconds });
}

export const phpLimitsEdit = (version: string) =>
  defineEdit({
    read: (panel) => readPhpLimits(panel, version),
    rule: () => phpLimitsRule,
    values: (limits) => ({
      uploadMB: `${limits.uploadMB}`,
      memoryMB: `${limits.memoryMB}`,
      seconds: `${limits.seconds}`,
    }),
    describe: describeLimits,
    change: (limits) => phpLimitsChange(version, limits),
  });

export const describeWww = (choice: WwwChoice, { bare, www }: WwwPair) =>
  t(`sites.www.choices.${choice}`, { bare: readableName(bare.name), www: readableName(www.name) });

export const wwwEdit = (site: Site, pair: WwwPair) =>
  defineEdit({
    read: (panel) => wwwSetting.read(panel, { site, pair }),
    rule: () => z.object({ choice: z.enum(wwwChoices) }),
    values: (choice) => ({ choice }),
    describe: (choice) => describeWww(choice, pair),
    change: ({ choice }) => wwwChange({ site, pair }, choice),
  });

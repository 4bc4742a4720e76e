import { msg, t, type Message } from '../../locales';
import {
  fixSitePassword,
  removeSitePassword,
  setSitePassword,
  type SiteLogin,
} from '../../panel/sites/password';
import { phpLabel } from '../../panel/sites/php';
import { phpLimitsSetting } from '../../panel/sites/phpLimits';
import { phpSetting } from '../../panel/sites/phpSetting';
import { phpVersionRule } from '../../panel/sites/rules';
import { servedFolderSetting, servedPath } from '../../panel/sites/servedFolder';
import { changeSetting } from '../../panel/sites/setting';
import { documentsSetting, expirySetting, noteSetting, statusSetting } from '../../panel/sites/settings';
import { siteRefSchema, STATIC, type SiteRef } from '../../panel/sites/sites';
import type { Change } from '../../runtime/change';
import { daysUntil, formatCalendarDay } from '../../utils/calendarDays';
import { queryKeys } from '../queryKeys';
import { applicationTarget, pathTarget, siteTarget } from '../targets';
import { configTargets, defineSettingChange, reloadTargets } from './defineSettingChange';
import { phpLimitsQuery } from './queries';

type Name =
  | 'start'
  | 'stop'
  | 'php'
  | 'documents'
  | 'folder'
  | 'expiry'
  | 'note'
  | 'password'
  | 'passwordFix'
  | 'unlock';

function described(site: SiteRef, name: Name, value: string | Message = '') {
  const words = { name: site.label, value };
  const isRecord = name === 'expiry' || name === 'note';
  return {
    touches: isRecord ? [siteTarget(site)] : configTargets(site),
    title: msg(`sites.${name}.job`, words),
    done: () => msg(`sites.${name}.done`, words),
    refresh: isRecord ? [queryKeys.siteRows] : [queryKeys.siteRows, queryKeys.siteParts(site.id)],
  };
}

const warningOf = (site: SiteRef, name: 'stop' | 'php' | 'expiry' | 'unlock', value = '') => ({
  title: t(`sites.${name}.question`, { name: site.label }),
  message: t(`sites.${name}.message`, { value }),
  action: t(`sites.${name}.action`),
  destructive: true,
});

export const statusChange = defineSettingChange({
  kind: 'site-status',
  subject: siteRefSchema,
  setting: statusSetting,
  describe: (site, status) =>
    status === 'running'
      ? described(site, 'start')
      : { ...described(site, 'stop'), confirm: warningOf(site, 'stop') },
});

export const phpChange = defineSettingChange({
  kind: 'site-php',
  subject: siteRefSchema,
  setting: phpSetting,
  describe: (site, version) => ({
    ...described(site, 'php', phpLabel(version)),
    confirm: version === STATIC ? warningOf(site, 'php') : undefined,
  }),
});

export const documentsChange = defineSettingChange({
  kind: 'site-documents',
  subject: siteRefSchema,
  setting: documentsSetting,
  describe: (site) => described(site, 'documents'),
});

export const servedFolderChange = defineSettingChange({
  kind: 'site-served-folder',
  subject: siteRefSchema,
  setting: servedFolderSetting,
  describe: (site, folder) => ({
    ...described(site, 'folder', folder),
    touches: [
      ...configTargets(site),
      ...['/', folder].map((one) => pathTarget(`${servedPath(site, one)}/.user.ini`)),
    ],
  }),
});

export const expiryChange = defineSettingChange({
  kind: 'site-expiry',
  subject: siteRefSchema,
  setting: expirySetting,
  describe: (site, day) => ({
    ...described(site, 'expiry'),
    // Today on the phone may be over on the server.
    confirm: day && daysUntil(day) <= 0 ? warningOf(site, 'expiry', formatCalendarDay(day)) : undefined,
  }),
});

/** It has no Undo, which would store the note, and people keep passwords in notes. */
export const siteNoteChange = (site: SiteRef, note: string): Change => ({
  ...described(site, 'note'),
  input: note,
  run: (panel, job) => changeSetting(panel, noteSetting, site, note, job),
});

export const phpLimitsChange = defineSettingChange({
  kind: 'php-limits',
  subject: phpVersionRule,
  setting: phpLimitsSetting,
  describe: (version) => ({
    touches: [
      applicationTarget({ id: `php-fpm-${version}` }),
      ...[
        `/www/server/php/${version}/etc`,
        '/www/server/nginx/conf/nginx.conf',
        '/www/server/apache/conf',
      ].map(pathTarget),
      ...reloadTargets('limits'),
    ],
    title: msg('sites.limits.job', { php: phpLabel(version) }),
    done: () => msg('sites.limits.done', { php: phpLabel(version) }),
    refresh: [phpLimitsQuery(version).key],
  }),
});

/** It has no Undo, which would have to store the earlier password. */
export const passwordChange = (site: SiteRef, login: SiteLogin): Change => ({
  ...described(site, 'password'),
  run: (panel, job) => setSitePassword(panel, site, login, job),
});

export const passwordFix = (site: SiteRef): Change => ({
  ...described(site, 'passwordFix'),
  run: (panel, job) => fixSitePassword(panel, site, job),
});

export const passwordRemoval = (site: SiteRef): Change => ({
  ...described(site, 'unlock'),
  confirm: warningOf(site, 'unlock'),
  run: (panel, job) => removeSitePassword(panel, site, job),
});

import { msg, t } from '../../locales';
import { phpName, setPhpVersion } from '../../panel/sites/php';
import { setDocuments, setExpiry, setSiteNote, setStatus } from '../../panel/sites/settings';
import { STATIC, type Site } from '../../panel/sites/sites';
import type { Change } from '../../runtime/change';
import { daysUntil, formatCalendarDay } from '../../utils/calendarDays';
import { queryKeys } from '../queryKeys';
import { siteTarget } from '../targets';
import { documentsQuery } from './queries';

type Setting = 'start' | 'stop' | 'php' | 'documents' | 'expiry' | 'note';

function settingChange(site: Site, setting: Setting, run: Change['run'], value = ''): Change {
  const words = { name: site.label, value };
  return {
    touches: [siteTarget(site)],
    title: msg(`sites.${setting}.job`, words),
    run,
    done: () => msg(`sites.${setting}.done`, words),
    refresh: [setting === 'documents' ? documentsQuery(site).key : queryKeys.siteRows],
  };
}

const warningOf = (site: Site, setting: 'stop' | 'php' | 'expiry', value = '') => ({
  title: t(`sites.${setting}.question`, { name: site.label }),
  message: t(`sites.${setting}.message`, { value }),
  action: t(`sites.${setting}.action`),
  destructive: true,
});

export const siteStart = (site: Site) =>
  settingChange(site, 'start', (panel) => setStatus(panel, site, 'running'));

export const siteStop = (site: Site): Change => ({
  ...settingChange(site, 'stop', (panel) => setStatus(panel, site, 'stopped')),
  confirm: warningOf(site, 'stop'),
});

export const phpChange = (site: Site, version: string): Change => ({
  ...settingChange(site, 'php', (panel) => setPhpVersion(panel, site, version), phpName(version)),
  confirm: version === STATIC && site.phpVersion !== STATIC ? warningOf(site, 'php') : undefined,
});

export const documentsChange = (site: Site, names: string[]) =>
  settingChange(site, 'documents', (panel) => setDocuments(panel, site, names));

export const expiryChange = (site: Site, day: string | null): Change => ({
  ...settingChange(site, 'expiry', (panel) => setExpiry(panel, site, day)),
  // Today on the phone may be over on the server.
  confirm: day && daysUntil(day) <= 0 ? warningOf(site, 'expiry', formatCalendarDay(day)) : undefined,
});

export const siteNoteChange = (site: Site, note: string) =>
  settingChange(site, 'note', (panel) => setSiteNote(panel, site, note));

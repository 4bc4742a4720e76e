import { t } from '../../locales';
import type { Certificate } from '../../panel/sites/sites';
import { daysUntil } from '../../utils/calendarDays';

const SOON_DAYS = 14;

/** Undefined while the certificate has time left. */
export function certificateWarning(certificate: Pick<Certificate, 'daysLeft' | 'endsOn'> | null) {
  if (!certificate || certificate.daysLeft > SOON_DAYS) return undefined;
  const { daysLeft: count, endsOn } = certificate;
  // The panel rounds towards zero, so 0 also stands for the day after the end.
  if (count < 0 || daysUntil(endsOn) < 0) return { text: t('sites.ssl.ended'), tone: 'bad' } as const;
  return {
    text: count === 0 ? t('sites.ssl.endsNow') : t('sites.ssl.endsIn', { count }),
    tone: 'warning',
  } as const;
}

import { SectionTitle } from '../../components/SectionTitle';
import { useText } from '../../locales/useText';
import type { Site } from '../../panel/sites/sites';
import { DialogRow } from './DialogRow';
import { ExpiryDialog } from './ExpiryDialog';
import { SiteNoteDialog } from './SiteNoteDialog';
import { describeExpiry } from './wording';

export function AboutRows({ site }: { site: Site }) {
  const t = useText();
  return (
    <>
      <SectionTitle>{t('sites.sections.about')}</SectionTitle>
      <DialogRow
        writes
        site={site}
        dialog={SiteNoteDialog}
        icon="note-text-outline"
        title={t('common.note')}
        detail={site.note || t('sites.none')}
      />
      <DialogRow
        writes
        site={site}
        dialog={ExpiryDialog}
        icon="calendar-clock-outline"
        title={t('sites.expiry.title')}
        detail={describeExpiry(site)}
      />
    </>
  );
}

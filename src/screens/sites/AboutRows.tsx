import { SectionTitle } from '../../components/SectionTitle';
import { siteNoteChange } from '../../state/sites/settingChanges';
import { useText } from '../../locales/useText';
import type { Site } from '../../panel/sites/sites';
import { NoteDialog } from '../shared/NoteDialog';
import { DialogRow } from './DialogRow';
import { ExpiryDialog } from './ExpiryDialog';
import type { SiteDialogProps } from './siteDialog';
import { describeExpiry } from './wording';

function SiteNoteDialog({ site, onDismiss }: SiteDialogProps) {
  const t = useText();
  const change = (note: string) => siteNoteChange(site, note);
  return (
    <NoteDialog
      title={t('sites.note.job', { name: site.label })}
      note={site.note}
      change={change}
      onDismiss={onDismiss}
    />
  );
}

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

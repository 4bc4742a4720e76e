import { useDialog } from '../../components/DialogHost';
import { Row } from '../../components/Row';
import { SectionTitle } from '../../components/SectionTitle';
import { siteNoteChange } from '../../state/sites/settingChanges';
import { useText } from '../../locales/useText';
import type { Site } from '../../panel/sites/sites';
import { NoteDialog } from '../shared/NoteDialog';
import { ExpiryDialog } from './ExpiryDialog';
import { describeExpiry } from './wording';

function SiteNoteDialog({ site }: { site: Site }) {
  const t = useText();
  const change = (note: string) => siteNoteChange(site, note);
  return <NoteDialog title={t('sites.note.job', { name: site.label })} note={site.note} change={change} />;
}

export function AboutRows({ site }: { site: Site }) {
  const t = useText();
  const dialog = useDialog();
  return (
    <>
      <SectionTitle>{t('sites.sections.about')}</SectionTitle>
      <Row
        writes
        icon="note-text-outline"
        title={t('common.note')}
        detail={site.note || t('sites.none')}
        onPress={() => dialog.open(<SiteNoteDialog site={site} />)}
      />
      <Row
        writes
        icon="calendar-clock-outline"
        title={t('sites.expiry.title')}
        detail={describeExpiry(site)}
        onPress={() => dialog.open(<ExpiryDialog site={site} />)}
      />
    </>
  );
}

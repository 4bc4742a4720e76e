import { useDialog } from '../../components/DialogHost';
import { Row } from '../../components/Row';
import { SectionTitle } from '../../components/SectionTitle';
import { siteNoteEdit } from '../../state/sites/edits';
import { useText } from '../../locales/useText';
import type { Site } from '../../panel/sites/sites';
import { NoteDialog } from '../shared/NoteDialog';
import { ExpiryDialog } from './ExpiryDialog';
import { describeExpiry } from './wording';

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
        onPress={() =>
          dialog.open(
            <NoteDialog title={t('sites.note.job', { name: site.label })} edit={siteNoteEdit(site)} />,
          )
        }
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

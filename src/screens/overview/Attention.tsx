import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { SectionTitle } from '../../components/SectionTitle';
import { useToggle } from '../../components/useToggle';
import { useUndismissed } from '../../hooks/overview/useConcerns';
import { useText } from '../../locales/useText';
import { useBackupConcerns } from '../databases/useBackupConcerns';
import { useCertificateConcerns } from '../sites/useCertificateConcerns';
import { useDiskConcerns, useStoppedConcerns } from './useSystemConcerns';

/** More would push the gauges off the screen. */
const SHOWN_AT_FIRST = 3;

export function Attention({ isDue }: { isDue: boolean }) {
  const t = useText();
  const showsAll = useToggle();
  const concerns = [
    ...useUndismissed('disk', useDiskConcerns()),
    ...useUndismissed('service', useStoppedConcerns(isDue)),
    ...useUndismissed('certificate', useCertificateConcerns(isDue)),
    ...useUndismissed('backup', useBackupConcerns(isDue)),
  ];
  if (concerns.length === 0) return null;
  const shown = showsAll.isOn ? concerns : concerns.slice(0, SHOWN_AT_FIRST);

  return (
    <Card flush>
      <SectionTitle>{t('overview.attention.title')}</SectionTitle>
      {shown.map(({ key, dismiss, remedy, ...row }) => (
        <Row
          key={key}
          {...row}
          wraps
          controls={
            <>
              {remedy}
              <IconButton
                icon="close"
                label={t('overview.attention.dismiss', { title: row.title })}
                onPress={dismiss}
              />
            </>
          }
        />
      ))}
      {shown.length < concerns.length && (
        <Button
          variant="text"
          label={t('overview.attention.more', { count: concerns.length - shown.length })}
          onPress={showsAll.turnOn}
        />
      )}
    </Card>
  );
}

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { useDialog } from '../../components/DialogHost';
import { Fact } from '../../components/Fact';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import type { Site } from '../../panel/sites/sites';
import { domainsQuery } from '../../state/sites/queries';
import { useText } from '../../locales/useText';
import { readableName } from '../../panel/sites/domainNames';
import { isCovered } from '../../panel/sites/domains';
import { formatCalendarDay } from '../../utils/calendarDays';
import { certificateWarning } from '../../state/sites/certificateWarning';
import { useWebPanelButton } from './useWebPanelButton';

export function CertificateDialog({ site }: { site: Site }) {
  const t = useText();
  const dialog = useDialog();
  const openPanel = useWebPanelButton();
  const { certificate } = site;
  const warning = certificateWarning(certificate);
  const domains = usePanelQuery(domainsQuery(site)).data ?? [];
  const uncovered = domains
    .filter((domain) => !isCovered(site, domain))
    .map(({ name }) => readableName(name));

  return (
    <Dialog
      title={t('sites.ssl.heading')}
      buttons={<Button label={t('common.done')} onPress={dialog.close} />}
    >
      {certificate ? (
        <>
          <Fact
            label={t('sites.ssl.validUntil', { date: formatCalendarDay(certificate.endsOn) })}
            value={warning?.text ?? t('sites.ssl.daysLeft', { count: certificate.daysLeft })}
            tone={warning?.tone ?? 'good'}
          />
          <Fact label={t('sites.ssl.issuer')} value={certificate.issuer} />
          <Fact mono label={t('sites.ssl.names')} value={certificate.names.map(readableName).join('\n')} />
          {uncovered.length > 0 && (
            <Notice tone="warning" text={t('sites.ssl.uncovered', { domains: uncovered.join(', ') })} />
          )}
        </>
      ) : (
        <Text>{t('sites.ssl.plainOnly', { name: site.label })}</Text>
      )}
      <Text variant="caption" tone="muted">
        {t('sites.ssl.viewOnly')}
      </Text>
      <Button {...openPanel} />
    </Dialog>
  );
}

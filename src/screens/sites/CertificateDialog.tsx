import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Fact } from '../../components/Fact';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import { domainsQuery } from '../../state/sites/queries';
import { useText } from '../../locales/useText';
import { readableName } from '../../panel/sites/domainNames';
import { isCovered } from '../../panel/sites/domains';
import { formatCalendarDay } from '../../utils/calendarDays';
import type { SiteDialogProps } from './siteDialog';
import { certificateWarning } from '../../state/sites/certificateWarning';

export function CertificateDialog({ site, onDismiss }: SiteDialogProps) {
  const t = useText();
  const { certificate } = site;
  const warning = certificateWarning(certificate);
  const domains = usePanelQuery(domainsQuery(site)).data ?? [];
  const uncovered = domains
    .filter((domain) => !isCovered(site, domain))
    .map(({ name }) => readableName(name));

  return (
    <Dialog
      title={t('sites.ssl.heading')}
      onDismiss={onDismiss}
      buttons={<Button label={t('common.done')} onPress={onDismiss} />}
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
    </Dialog>
  );
}

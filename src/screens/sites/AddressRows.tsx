import { useDialog } from '../../components/DialogHost';
import { Row } from '../../components/Row';
import { SectionTitle } from '../../components/SectionTitle';
import { Warning } from '../../components/Warning';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import { useText } from '../../locales/useText';
import { readableDomain } from '../../panel/sites/domainNames';
import type { Site } from '../../panel/sites/sites';
import { certificateWarning } from '../../state/sites/certificateWarning';
import { domainsQuery, redirectsQuery } from '../../state/sites/queries';
import { useServerNavigation } from '../routes';
import { CertificateDialog } from './CertificateDialog';
import { describeRedirect, firstAndMore, summarise } from './wording';

export function AddressRows({ site }: { site: Site }) {
  const t = useText();
  const navigation = useServerNavigation();
  const dialog = useDialog();
  const domains = usePanelQuery(domainsQuery(site)).data?.map(readableDomain);
  const redirects = usePanelQuery(redirectsQuery(site));

  const { certificate } = site;
  const warning = certificateWarning(certificate);
  const certificateFacts = certificate
    ? `${certificate.issuer} · ${t('sites.ssl.daysLeft', { count: certificate.daysLeft })}`
    : t('sites.ssl.none');

  return (
    <>
      <SectionTitle>{t('sites.sections.addresses')}</SectionTitle>
      <Row
        icon="earth"
        title={t('sites.domains.title')}
        detail={firstAndMore(domains?.[0] ?? site.label, domains?.length ?? site.domainCount)}
        onPress={() => navigation.navigate('SiteDomains', { site })}
      />
      <Row
        icon="call-split"
        title={t('sites.redirects.title')}
        detail={summarise(redirects, ([first, ...others]) =>
          first ? firstAndMore(describeRedirect(first), others.length + 1) : t('sites.none'),
        )}
        onPress={() => navigation.navigate('SiteRedirects', { site })}
      />
      <Row
        icon={certificate ? 'lock-check-outline' : 'lock-open-variant-outline'}
        title={t('sites.ssl.title')}
        detail={warning ? <Warning {...warning} /> : certificateFacts}
        onPress={() => dialog.open(<CertificateDialog site={site} />)}
      />
    </>
  );
}

import { useDialog } from '../../components/DialogHost';
import { Row } from '../../components/Row';
import { SectionTitle } from '../../components/SectionTitle';
import { Warning } from '../../components/Warning';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import {
  configFileQuery,
  documentsQuery,
  domainsQuery,
  proxiesQuery,
  rewriteQuery,
} from '../../state/sites/queries';
import { useWhenRead } from '../../hooks/sites/useWhenRead';
import { useText } from '../../locales/useText';
import { readableDomain } from '../../panel/sites/domainNames';
import { phpName } from '../../panel/sites/php';
import type { Site } from '../../panel/sites/sites';
import { useServerNavigation } from '../routes';
import { CertificateDialog } from './CertificateDialog';
import { DocumentsDialog } from './DocumentsDialog';
import { PhpDialog } from './PhpDialog';
import { certificateWarning } from '../../state/sites/certificateWarning';
import { firstAndMore, summarise } from './wording';

function CertificateRow({ site }: { site: Site }) {
  const t = useText();
  const dialog = useDialog();
  const { certificate } = site;
  const warning = certificateWarning(certificate);
  const facts = certificate
    ? `${certificate.issuer} · ${t('sites.ssl.daysLeft', { count: certificate.daysLeft })}`
    : t('sites.ssl.none');
  return (
    <Row
      icon={certificate ? 'lock-check-outline' : 'lock-open-variant-outline'}
      title={t('sites.ssl.title')}
      detail={warning ? <Warning {...warning} /> : facts}
      onPress={() => dialog.open(<CertificateDialog site={site} />)}
    />
  );
}

export function ServingRows({ site }: { site: Site }) {
  const t = useText();
  const navigation = useServerNavigation();
  const whenRead = useWhenRead();
  const dialog = useDialog();
  const domains = usePanelQuery(domainsQuery(site)).data?.map(readableDomain);
  const documents = usePanelQuery(documentsQuery(site));
  const rewrite = usePanelQuery(rewriteQuery(site));
  const proxies = usePanelQuery(proxiesQuery(site));

  return (
    <>
      <SectionTitle>{t('sites.sections.serving')}</SectionTitle>
      <Row
        icon="earth"
        title={t('sites.domains.title')}
        detail={firstAndMore(domains?.[0] ?? site.label, domains?.length ?? site.domainCount)}
        onPress={() => navigation.navigate('SiteDomains', { site })}
      />
      <Row
        writes
        icon="language-php"
        title={t('sites.php.title')}
        detail={phpName(site.phpVersion)}
        onPress={() => dialog.open(<PhpDialog site={site} />)}
      />
      <Row
        writes
        icon="file-document-outline"
        title={t('sites.documents.title')}
        detail={summarise(documents, (names) => names.join(', '))}
        onPress={() => dialog.open(<DocumentsDialog site={site} />)}
      />
      <Row
        icon="swap-horizontal"
        title={t('sites.rewrite.title')}
        detail={summarise(rewrite, ({ lines }) =>
          lines ? t('sites.rewrite.lines', { count: lines }) : t('sites.none'),
        )}
        onPress={() =>
          whenRead(rewriteQuery(site), ({ files }) =>
            navigation.navigate('Editor', { ...files, title: t('sites.rewrite.title') }),
          )
        }
      />
      <CertificateRow site={site} />
      <Row
        icon="transit-connection-variant"
        title={t('sites.proxies.title')}
        detail={summarise(proxies, ([first, ...others]) =>
          first ? firstAndMore(`${first.path} → ${first.target}`, others.length + 1) : t('sites.none'),
        )}
        onPress={() => navigation.navigate('SiteProxies', { site })}
      />
      <Row
        icon="file-cog-outline"
        title={t('sites.config.title')}
        detail={t('sites.config.about')}
        onPress={() =>
          whenRead(configFileQuery(site), (path) =>
            navigation.navigate('Editor', { path, title: t('sites.config.title') }),
          )
        }
      />
    </>
  );
}

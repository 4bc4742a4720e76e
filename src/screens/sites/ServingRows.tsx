import { useDialog } from '../../components/DialogHost';
import { Row } from '../../components/Row';
import { SectionTitle } from '../../components/SectionTitle';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import { useWhenRead } from '../../hooks/sites/useWhenRead';
import { useText } from '../../locales/useText';
import { isPanelPhp, phpName } from '../../panel/sites/php';
import { coversSite } from '../../panel/sites/proxies';
import { STATIC, type Site } from '../../panel/sites/sites';
import { describeLimits } from '../../state/sites/edits';
import {
  configFileQuery,
  documentsQuery,
  phpLimitsQuery,
  proxiesQuery,
  rewriteQuery,
  vhostQuery,
} from '../../state/sites/queries';
import { MINUTE_MS } from '../../utils/durations';
import { useServerNavigation } from '../routes';
import { DocumentsDialog } from './DocumentsDialog';
import { PhpDialog } from './PhpDialog';
import { PhpLimitsDialog } from './PhpLimitsDialog';
import { ServedFolderDialog } from './ServedFolderDialog';
import { SitePasswordDialog } from './SitePasswordDialog';
import { firstAndMore, presetTemplates, summarise } from './wording';

function PhpLimitsRow({ version }: { version: string }) {
  const t = useText();
  const dialog = useDialog();
  const limits = usePanelQuery(phpLimitsQuery(version), { staleTime: MINUTE_MS });
  return (
    <Row
      writes
      needsHelper
      icon="speedometer"
      title={t('sites.limits.title')}
      detail={summarise(limits, describeLimits)}
      onPress={() => dialog.open(<PhpLimitsDialog version={version} />)}
    />
  );
}

export function ServingRows({ site }: { site: Site }) {
  const t = useText();
  const navigation = useServerNavigation();
  const whenRead = useWhenRead();
  const dialog = useDialog();
  const vhost = usePanelQuery(vhostQuery(site));
  const documents = usePanelQuery(documentsQuery(site));
  const rewrite = usePanelQuery(rewriteQuery(site));
  const proxies = usePanelQuery(proxiesQuery(site));
  const isStopped = site.status === 'stopped';
  // Just after a start, the cached config is the stopped site's, which serves the panel's own page.
  const isFolderStale = vhost.isFetching && vhost.data?.servedFolder === null;
  const isProxied =
    site.phpVersion === STATIC && proxies.data?.some((proxy) => proxy.isOn && coversSite(proxy));

  const editConfig = () =>
    whenRead(configFileQuery(site), (path) =>
      navigation.navigate('Editor', { site, path, title: t('sites.config.title') }),
    );
  const editRules = () =>
    whenRead(rewriteQuery(site), ({ files: { path, dialect, templates } }) =>
      navigation.navigate('Editor', {
        site,
        path,
        title: t('sites.rewrite.title'),
        templates: [...presetTemplates(dialect), ...templates],
      }),
    );

  return (
    <>
      <SectionTitle>{t('sites.sections.serving')}</SectionTitle>
      <Row
        writes
        icon="language-php"
        title={t('sites.php.title')}
        detail={isProxied ? t('sites.php.proxied') : phpName(site.phpVersion)}
        onPress={() => dialog.open(<PhpDialog site={site} />)}
      />
      {isPanelPhp(site.phpVersion) && <PhpLimitsRow version={site.phpVersion} />}
      <Row
        writes
        disabled={isStopped || isFolderStale}
        needsHelper
        icon="folder-star-outline"
        title={t('sites.folder.title')}
        detail={
          isStopped
            ? t('sites.needsRunning')
            : summarise(isFolderStale ? { ...vhost, data: undefined } : vhost, ({ servedFolder }) =>
                servedFolder === '/' ? t('sites.folder.root') : (servedFolder ?? t('sites.inConfig')),
              )
        }
        onPress={() =>
          vhost.data?.servedFolder === null ? editConfig() : dialog.open(<ServedFolderDialog site={site} />)
        }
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
        onPress={editRules}
      />
      <Row
        icon="transit-connection-variant"
        title={t('sites.proxies.title')}
        detail={summarise(proxies, ([first, ...others]) =>
          first ? firstAndMore(`${first.path} → ${first.target}`, others.length + 1) : t('sites.none'),
        )}
        onPress={() => navigation.navigate('SiteProxies', { site })}
      />
      <Row
        writes
        needsHelper={vhost.data?.protection === 'off'}
        disabled={vhost.data?.protection === 'unsupported'}
        icon="form-textbox-password"
        title={t('sites.password.title')}
        detail={summarise(vhost, ({ protection }) =>
          t(protection === 'manual' ? 'sites.inConfig' : `sites.password.${protection}`),
        )}
        onPress={() =>
          vhost.data?.protection === 'manual' ? editConfig() : dialog.open(<SitePasswordDialog site={site} />)
        }
      />
      <Row
        icon="file-cog-outline"
        title={t('sites.config.title')}
        detail={t(vhost.data?.webServer === 'openlitespeed' ? 'sites.config.untested' : 'sites.config.about')}
        onPress={editConfig}
      />
    </>
  );
}

import { z } from 'zod';

import { FormDialog } from '../../components/form/FormDialog';
import { Text } from '../../components/Text';
import { useChangeForm } from '../../hooks/forms/useChangeForm';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import { phpVersionsQuery } from '../../state/sites/queries';
import { proxyRemoval } from '../../state/sites/routingChanges';
import { useText } from '../../locales/useText';
import { phpVersionBefore, type SiteProxy } from '../../panel/sites/proxies';
import { STATIC, type Site } from '../../panel/sites/sites';
import { PhpField } from './PhpField';

/** Removes a proxy on `/`, after which the site's own files are served again and need their PHP back. */
export function RemoveSiteProxyDialog({ site, proxy }: { site: Site; proxy: SiteProxy }) {
  const t = useText();
  const versions = usePanelQuery(phpVersionsQuery);
  const before = site.phpVersion === STATIC ? phpVersionBefore(proxy, versions.data ?? []) : site.phpVersion;
  const form = useChangeForm({
    rule: z.object({ version: z.string() }),
    defaults: { version: before },
    change: ({ version }) => proxyRemoval(site, proxy, version),
  });
  const words = { name: site.label, path: proxy.path, target: proxy.target };

  return (
    <FormDialog
      title={t('sites.proxies.remove.question', words)}
      form={form}
      action={t('common.remove')}
      destructive
    >
      <Text>{t('sites.proxies.remove.message', words)}</Text>
      {site.phpVersion === STATIC && (
        <PhpField
          control={form.control}
          name="version"
          versions={versions}
          hint={t('sites.proxies.phpHint')}
        />
      )}
    </FormDialog>
  );
}

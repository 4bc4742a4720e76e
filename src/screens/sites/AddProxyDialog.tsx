import { FormDialog } from '../../components/form/FormDialog';
import { FormField } from '../../components/form/FormField';
import { useChangeForm } from '../../hooks/forms/useChangeForm';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import { sendsHostHeader } from '../../panel/sites/proxies';
import type { Site } from '../../panel/sites/sites';
import { setupQuery } from '../../state/sites/queries';
import { proxyAddition } from '../../state/sites/routingChanges';
import { useText } from '../../locales/useText';
import { newProxyRule, VISITORS_HOST } from '../../panel/sites/proxyRules';

const fields = ['target', 'path', 'sentHost'] as const;

export function AddProxyDialog({ site }: { site: Site }) {
  const t = useText();
  const sendsHost = sendsHostHeader(usePanelQuery(setupQuery).data);
  const form = useChangeForm({
    rule: newProxyRule,
    defaults: { target: '', path: '/', sentHost: VISITORS_HOST },
    change: (proxy) => proxyAddition(site, proxy),
  });

  return (
    <FormDialog title={t('sites.proxies.new')} form={form} action={t('common.add')}>
      {fields
        .filter((name) => name !== 'sentHost' || sendsHost)
        .map((name) => (
          <FormField
            key={name}
            control={form.control}
            name={name}
            label={t(`sites.proxies.${name}`)}
            hint={t(`sites.proxies.${name}Hint`)}
            mono
            keyboardType="url"
            autoFocus={name === 'target'}
          />
        ))}
    </FormDialog>
  );
}

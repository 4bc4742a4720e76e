import { Controller } from 'react-hook-form';
import { z } from 'zod';

import { FormDialog } from '../../components/form/FormDialog';
import { SwitchRow } from '../../components/form/SwitchRow';
import { Notice } from '../../components/Notice';
import { RetryNotice } from '../../components/RetryNotice';
import { Text } from '../../components/Text';
import { useChangeForm } from '../../hooks/forms/useChangeForm';
import { useIsChanging } from '../../hooks/panel/useChanges';
import { useHasHelper } from '../../hooks/panel/useHelperSocket';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import { useServer } from '../../hooks/panel/useServer';
import { translate } from '../../locales';
import { useText } from '../../locales/useText';
import { keepsOwnLogs, namesLosingLogs } from '../../panel/sites/neighbourLogs';
import { siteParts, type SitePart } from '../../panel/sites/removalPlan';
import type { Site } from '../../panel/sites/sites';
import { siteDeletion } from '../../state/sites/changes';
import { removalQuery } from '../../state/sites/queries';
import { siteBackupTarget } from '../../state/targets';
import { errorMessage } from '../../utils/errorMessage';

const rule = z.record(z.enum(siteParts), z.boolean());

export function DeleteSiteDialog({ site, onDeleted }: { site: Site; onDeleted?: () => void }) {
  const t = useText();
  const { edition } = useServer();
  const { data: plan, error, isLoading, refetch } = usePanelQuery(removalQuery(site), { gcTime: 0 });
  const isBackingUp = useIsChanging(siteBackupTarget(site));
  const hasHelper = useHasHelper();
  const losingLogs = plan && !hasHelper ? namesLosingLogs({ edition }, site, plan.others).join(', ') : '';

  const canGo = (part: SitePart) => !!plan?.dependants[part].length && !(part === 'files' && plan.rootStays);
  const form = useChangeForm({
    rule,
    // Without its site, a task would only fail every night.
    defaults: { files: false, database: false, ftp: false, tasks: true },
    change(chosen) {
      const parts = siteParts.filter((part) => chosen[part] && canGo(part));
      return siteDeletion(site, Object.fromEntries(parts.map((part) => [part, plan?.dependants[part]])));
    },
    onDone() {
      form.close();
      onDeleted?.();
    },
  });

  function hintOf(part: SitePart) {
    if (!plan) return t(error ? 'sites.remove.unchecked' : 'sites.remove.checking');
    if (part === 'files' && plan.rootStays) return translate(plan.rootStays);
    return plan.dependants[part].map(({ name }) => name).join(', ') || t('sites.noneLinked');
  }

  return (
    <FormDialog
      title={t('sites.remove.question', { name: site.label })}
      form={form}
      action={t('sites.remove.action')}
      destructive
      disabled={losingLogs !== '' || isBackingUp || isLoading}
    >
      <Text>{t(keepsOwnLogs(edition) ? 'sites.remove.messageKeepingLogs' : 'sites.remove.message')}</Text>
      {siteParts.map((part) => (
        <Controller
          key={part}
          control={form.control}
          name={part}
          render={({ field: { value, onChange } }) => (
            <SwitchRow
              label={t(`sites.remove.${part}`, { count: plan?.dependants[part].length || 1 })}
              hint={hintOf(part)}
              disabled={!canGo(part)}
              value={value && canGo(part)}
              onChange={onChange}
            />
          )}
        />
      ))}
      {!!plan?.keptDatabases.length && (
        <Notice text={t('sites.remove.alsoLinked', { names: plan.keptDatabases.join(', ') })} />
      )}
      {losingLogs !== '' && (
        <Notice tone="warning" text={t('sites.remove.oldPanel', { names: losingLogs })} />
      )}
      {isBackingUp && <Notice text={t('sites.remove.backingUp')} />}
      {error && <RetryNotice tone="warning" text={errorMessage(error)} onRetry={refetch} />}
    </FormDialog>
  );
}

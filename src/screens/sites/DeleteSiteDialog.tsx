import { useState } from 'react';

import { Button } from '../../components/Button';
import { FormDialog } from '../../components/form/FormDialog';
import { SwitchRow } from '../../components/form/SwitchRow';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useIsChanging, useStartChange } from '../../hooks/panel/useChanges';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import { siteDeletion } from '../../state/sites/changes';
import { removalQuery } from '../../state/sites/queries';
import { useText } from '../../locales/useText';
import { siteParts, type Extras, type SitePart } from '../../panel/sites/remove';
import { siteBackupTarget, siteTarget } from '../../state/targets';
import { errorMessage } from '../../utils/errorMessage';
import type { SiteDialogProps } from './siteDialog';

export function DeleteSiteDialog({
  site,
  onDismiss,
  onDeleted,
}: SiteDialogProps & { onDeleted?: () => void }) {
  const t = useText();
  const start = useStartChange();
  const { data: plan, error, refetch } = usePanelQuery(removalQuery(site), { gcTime: 0 });
  const isBusy = useIsChanging(siteTarget(site));
  const isBackingUp = useIsChanging(siteBackupTarget(site));
  const [extras, setExtras] = useState<Extras>({});
  const [failure, setFailure] = useState<string>();

  async function send() {
    setFailure(undefined);
    const outcome = await start(siteDeletion(site, extras));
    if (outcome.kind === 'failed') setFailure(outcome.message);
    if (outcome.kind !== 'done') return;
    onDismiss();
    onDeleted?.();
  }

  function option(part: SitePart) {
    if (!plan) return { hint: t(error ? 'sites.remove.unchecked' : 'sites.remove.checking'), disabled: true };
    if (part === 'files' && plan.rootStays) return { hint: plan.rootStays, disabled: !extras.files };
    const name = extras[part] ?? plan.named[part];
    return { hint: name ?? t('sites.noneLinked'), disabled: !name };
  }

  return (
    <FormDialog
      title={t('sites.remove.question', { name: site.label })}
      onDismiss={onDismiss}
      failure={failure}
      submit={{
        label: t('sites.remove.action'),
        destructive: true,
        writes: true,
        disabled: isBackingUp,
        loading: isBusy,
        onPress: send,
      }}
    >
      <Text>{t('sites.remove.message')}</Text>
      {siteParts.map((part) => (
        <SwitchRow
          key={part}
          label={t(`sites.remove.${part}`)}
          {...option(part)}
          value={extras[part] !== undefined}
          onChange={(isOn) => setExtras({ ...extras, [part]: isOn ? plan?.named[part] : undefined })}
        />
      ))}
      {!!plan?.alsoLinked.length && (
        <Notice text={t('sites.remove.alsoLinked', { names: plan.alsoLinked.join(', ') })} />
      )}
      {!!plan?.losingLogs.length && (
        <Notice tone="warning" text={t('sites.remove.losingLogs', { names: plan.losingLogs.join(', ') })} />
      )}
      {isBackingUp && <Notice text={t('sites.remove.backingUp')} />}
      {error && (
        <Notice tone="warning" text={errorMessage(error)}>
          <Button variant="text" label={t('common.retry')} onPress={refetch} />
        </Notice>
      )}
    </FormDialog>
  );
}

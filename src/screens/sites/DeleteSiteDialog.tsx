import { useController } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { FormDialog } from '../../components/form/FormDialog';
import { SwitchRow } from '../../components/form/SwitchRow';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useChangeForm } from '../../hooks/forms/useChangeForm';
import { useIsChanging } from '../../hooks/panel/useChanges';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import type { Site } from '../../panel/sites/sites';
import { siteDeletion } from '../../state/sites/changes';
import { removalQuery } from '../../state/sites/queries';
import { useText } from '../../locales/useText';
import { siteParts, type Extras, type SitePart } from '../../panel/sites/remove';
import { siteBackupTarget } from '../../state/targets';
import { errorMessage } from '../../utils/errorMessage';

const rule = z.object({ extras: z.custom<Extras>() });

export function DeleteSiteDialog({ site, onDeleted }: { site: Site; onDeleted?: () => void }) {
  const t = useText();
  const { data: plan, error, refetch } = usePanelQuery(removalQuery(site), { gcTime: 0 });
  const isBackingUp = useIsChanging(siteBackupTarget(site));
  const form = useChangeForm({
    rule,
    defaults: { extras: {} },
    change: (values) => siteDeletion(site, values.extras),
    onDone() {
      form.close();
      onDeleted?.();
    },
  });
  const { value: extras, onChange: setExtras } = useController({
    control: form.control,
    name: 'extras',
  }).field;

  function option(part: SitePart) {
    if (!plan) return { hint: t(error ? 'sites.remove.unchecked' : 'sites.remove.checking'), disabled: true };
    if (part === 'files' && plan.rootStays) return { hint: plan.rootStays, disabled: !extras.files };
    const name = extras[part] ?? plan.named[part];
    return { hint: name ?? t('sites.noneLinked'), disabled: !name };
  }

  return (
    <FormDialog
      title={t('sites.remove.question', { name: site.label })}
      form={form}
      action={t('sites.remove.action')}
      destructive
      disabled={isBackingUp}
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

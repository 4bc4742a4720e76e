import { useWatch } from 'react-hook-form';

import { FormDialog } from '../../components/form/FormDialog';
import { FormField } from '../../components/form/FormField';
import { Segments } from '../../components/Segments';
import { Warning } from '../../components/Warning';
import { useChangeForm } from '../../hooks/forms/useChangeForm';
import { useText } from '../../locales/useText';
import { protectionOf, type Protected } from '../../panel/firewall/protected';
import { audiences, openingFormRule, openingRule, protocols } from '../../panel/firewall/rules';
import { portOpening } from '../../state/firewall/changes';
import { usualService } from './portAppearance';

export function OpenPortDialog({ guarded }: { guarded: Protected | undefined }) {
  const t = useText();
  const form = useChangeForm({
    rule: openingFormRule,
    defaults: { ports: '', protocol: 'tcp', audience: 'anyone', source: '', note: '' },
    change: portOpening,
  });
  const { control, setValue } = form;
  const field = { control, onSubmitEditing: form.submit };
  const figures = { ...field, mono: true, autoFocus: true, keyboardType: 'numbers-and-punctuation' } as const;
  const [typed, protocol, audience] = useWatch({ control, name: ['ports', 'protocol', 'audience'] });
  const ports = openingRule.shape.ports.safeParse(typed).data;
  const protection = ports && guarded && protectionOf({ ports, protocol }, guarded);
  const service = usualService(ports ?? '');

  return (
    <FormDialog form={form} title={t('firewall.open.action')} action={t('firewall.open.submit')}>
      <FormField
        {...figures}
        name="ports"
        label={t('firewall.form.ports')}
        hint={t('firewall.form.portsHint')}
      />
      <Segments
        label={t('firewall.form.protocol')}
        choices={protocols.map((value) => ({ value, label: t(`firewall.protocols.${value}`) }))}
        value={protocol}
        onChange={(chosen) => setValue('protocol', chosen)}
      />
      <Segments
        label={t('firewall.form.who')}
        choices={audiences.map((value) => ({ value, label: t(`firewall.form.${value}`) }))}
        value={audience}
        onChange={(chosen) => setValue('audience', chosen)}
      />
      {audience === 'oneAddress' && (
        <FormField
          {...figures}
          name="source"
          label={t('firewall.form.address')}
          hint={t('firewall.form.sourceHint')}
        />
      )}
      <FormField {...field} name="note" label={t('firewall.form.note')} autoCapitalize="sentences" />
      {!!protection && <Warning text={t(`firewall.form.staysOpen.${protection}`)} />}
      {service?.isPrivate && audience === 'anyone' && (
        <Warning text={t('firewall.form.exposes', { name: service.name })} />
      )}
    </FormDialog>
  );
}

import { FormDialog } from '../../components/form/FormDialog';
import { FormField } from '../../components/form/FormField';
import { Text } from '../../components/Text';
import { Warning } from '../../components/Warning';
import { useChangeForm } from '../../hooks/forms/useChangeForm';
import { useText } from '../../locales/useText';
import { blockRule } from '../../panel/firewall/rules';
import { addressBlock } from '../../state/firewall/changes';

export function BlockDialog() {
  const t = useText();
  const form = useChangeForm({ rule: blockRule, defaults: { address: '', note: '' }, change: addressBlock });
  const field = { control: form.control, onSubmitEditing: form.submit };

  return (
    <FormDialog form={form} title={t('firewall.block.form')} action={t('firewall.block.action')} destructive>
      <Text tone="muted">{t('firewall.block.message')}</Text>
      <FormField
        {...field}
        name="address"
        label={t('firewall.form.address')}
        keyboardType="numbers-and-punctuation"
        mono
        autoFocus
      />
      <FormField {...field} name="note" label={t('firewall.form.note')} autoCapitalize="sentences" />
      <Warning text={t('firewall.block.proxy')} />
    </FormDialog>
  );
}

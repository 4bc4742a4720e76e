import { z } from 'zod';

import { FormDialog } from '../../components/form/FormDialog';
import { FormField } from '../../components/form/FormField';
import { useRuleForm } from '../../hooks/forms/useRuleForm';
import { t as translate } from '../../locales';
import { useText } from '../../locales/useText';
import { typedText } from '../../panel/client/rules';

const lineRule = z.object({
  line: typedText.regex(/^\d{1,9}$/, { error: () => translate('editor.line.invalid') }).transform(Number),
});

export function GoToLineDialog({ onGo }: { onGo: (line: number) => void }) {
  const t = useText();
  const form = useRuleForm({
    rule: lineRule,
    defaults: { line: '' },
    onSubmit({ line }) {
      form.close();
      onGo(line);
    },
  });
  return (
    <FormDialog title={t('editor.line.title')} form={form} action={t('editor.line.go')}>
      <FormField
        control={form.control}
        name="line"
        label={t('editor.line.number')}
        keyboardType="number-pad"
        autoFocus
        mono
        onSubmitEditing={form.submit}
      />
    </FormDialog>
  );
}

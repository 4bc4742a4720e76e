import { z } from 'zod';

import { FormDialog } from '../../components/form/FormDialog';
import { FormField } from '../../components/form/FormField';
import { useRuleForm } from '../../hooks/app/useRuleForm';
import { t as translate } from '../../locales';
import { useText } from '../../locales/useText';
import { typedText } from '../../panel/client/rules';

const lineRule = z.object({
  line: typedText.regex(/^\d{1,9}$/, { error: () => translate('editor.line.invalid') }).transform(Number),
});

export function GoToLineDialog({ onGo, onDismiss }: { onGo: (line: number) => void; onDismiss: () => void }) {
  const t = useText();
  const form = useRuleForm(lineRule, { line: '' });
  const go = form.handleSubmit(({ line }) => {
    onDismiss();
    onGo(line);
  });
  return (
    <FormDialog
      title={t('editor.line.title')}
      onDismiss={onDismiss}
      submit={{ label: t('editor.line.go'), onPress: go }}
    >
      <FormField
        control={form.control}
        name="line"
        label={t('editor.line.number')}
        keyboardType="number-pad"
        autoFocus
        mono
        onSubmitEditing={() => go()}
      />
    </FormDialog>
  );
}

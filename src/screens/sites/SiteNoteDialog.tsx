import { z } from 'zod';

import { FormDialog } from '../../components/form/FormDialog';
import { FormField } from '../../components/form/FormField';
import { useChangeForm } from '../../hooks/panel/useChangeForm';
import { siteNoteChange } from '../../hooks/sites/settingChanges';
import { useText } from '../../locales/useText';
import { noteRule } from '../../panel/client/rules';
import type { SiteDialogProps } from './siteDialog';

const rule = z.object({ note: noteRule });

export function SiteNoteDialog({ site, onDismiss }: SiteDialogProps) {
  const t = useText();
  const { form, submit, failure } = useChangeForm({
    rule,
    defaults: { note: site.note },
    change: ({ note }) => siteNoteChange(site, note),
    onDone: onDismiss,
  });

  return (
    <FormDialog
      title={t('common.note')}
      onDismiss={onDismiss}
      submit={{ ...submit, label: t('common.save') }}
      failure={failure}
    >
      <FormField
        control={form.control}
        name="note"
        label={t('common.note')}
        autoFocus
        autoCapitalize="sentences"
        onSubmitEditing={submit.onPress}
      />
    </FormDialog>
  );
}

import { useState } from 'react';
import { z } from 'zod';

import { FormDialog } from '../../components/form/FormDialog';
import { FormField } from '../../components/form/FormField';
import { useChangeForm } from '../../hooks/forms/useChangeForm';
import { useText } from '../../locales/useText';
import { newPathRule } from '../../panel/editor/rules';
import { savingAs } from '../../state/editor/changes';
import type { Editing, PreparedSave } from '../../state/editor/editing';

const rule = z.object({ path: newPathRule });

function SaveAsForm({ known, wanted, markSaved }: PreparedSave) {
  const t = useText();
  const form = useChangeForm({
    rule,
    defaults: { path: known.path },
    // Not in `onDone`, which is skipped if the dialog is closed while the save goes on.
    change: ({ path }) => savingAs(path, known, wanted, markSaved),
  });
  return (
    <FormDialog form={form} title={t('editor.saveAs.title')} action={t('common.save')}>
      <FormField
        control={form.control}
        name="path"
        label={t('editor.saveAs.path')}
        autoFocus
        mono
        multiline
        submitBehavior="blurAndSubmit"
        onSubmitEditing={form.submit}
      />
    </FormDialog>
  );
}

export function SaveAsDialog({ editing }: { editing: Editing }) {
  const [prepared] = useState(editing.prepareSave);
  return prepared && <SaveAsForm {...prepared} />;
}

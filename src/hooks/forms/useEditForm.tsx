import { useId, useState } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import { z } from 'zod';

import { CodeBlock } from '../../components/CodeBlock';
import { ConflictDialog } from '../../components/ConflictDialog';
import { useDialog } from '../../components/DialogHost';
import { useText } from '../../locales/useText';
import { PanelError } from '../../panel/client/errors';
import type { Panel } from '../../panel/client/panel';
import type { Changed } from '../../panel/client/writeAndVerify';
import { EditConflict, startEdit, type Edit } from '../../state/edit';
import { queryKeys } from '../../state/queryKeys';
import { usePanelQuery } from '../panel/usePanelQuery';
import { useChangeForm } from './useChangeForm';

/**
 * A form that edits a server's value. Its fields are drawn once the value has been read afresh, and until
 * then `current` is undefined. If the value has changed by the time of saving, it asks Overwrite or Reload.
 */
export function useEditForm<Current, Input extends FieldValues, Output extends object>(
  edit: Edit<Current, Input, Output>,
) {
  const t = useText();
  const dialog = useDialog();
  const [session, setSession] = useState<ReturnType<typeof startEdit<Current, Input, Output>>>();

  const form = useChangeForm<Input, Output, Changed>({
    rule: session ? edit.rule(session.opened) : z.never(),
    defaults: {} as DefaultValues<Input>,
    change(values) {
      if (!session) throw new PanelError('invalid');
      return session.change(values);
    },
    onConflict,
  });

  function startFrom(current: Current) {
    form.reset(edit.values(current));
    setSession(startEdit(edit, current));
  }

  function onConflict(error: PanelError) {
    if (!(error instanceof EditConflict)) throw error;
    const theirs: Current = error.theirs;
    function overwrite() {
      session?.allowOverwriting(theirs);
      form.submit();
    }
    dialog.open(
      <ConflictDialog
        title={t('conflict.title')}
        message={t('conflict.message')}
        onOverwrite={overwrite}
        onReload={() => startFrom(theirs)}
      >
        <CodeBlock>{edit.describe(theirs) || t('conflict.empty')}</CodeBlock>
      </ConflictDialog>,
    );
  }

  async function read(panel: Panel, { signal }: { signal: AbortSignal }) {
    const current = await edit.read(panel);
    if (!signal.aborted) startFrom(current);
    return null;
  }
  // Read once and never cached: an old value must not be edited, nor a new one replace what was typed.
  const opening = usePanelQuery(
    { key: [...queryKeys.edit, useId()], read },
    { enabled: !session, gcTime: 0 },
  );

  return {
    ...form,
    current: session?.opened,
    opening: session ? undefined : opening,
    reload: opening.refetch,
  };
}

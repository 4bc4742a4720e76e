import type { FieldValues } from 'react-hook-form';

import { FieldError, hasCode, PanelError } from '../../panel/client/errors';
import type { Changed } from '../../panel/client/writeAndVerify';
import type { Change } from '../../runtime/change';
import { useStartChange } from '../panel/useChanges';
import { useRuleForm, type FormOptions } from './useRuleForm';
import type { Attempt } from './useSubmission';

interface Options<Input, Output, Result extends Changed> extends FormOptions<Input, Output> {
  change: (values: Output) => Change<Result>;
  /** In place of closing the form. */
  onDone?: (result: Result, values: Output) => void;
  /** Asks about a `conflict` error, which is otherwise a toast. */
  onConflict?: (error: PanelError) => void;
}

/** A form that starts a change, and closes once it is done. */
export function useChangeForm<Input extends FieldValues, Output, Result extends Changed>({
  change,
  onDone,
  onConflict,
  ...options
}: Options<Input, Output, Result>) {
  const start = useStartChange();
  const form = useRuleForm({ ...options, writes: true, onSubmit });

  async function onSubmit(values: Output, attempt: Attempt): Promise<void> {
    const outcome = await start(change(values), { ...attempt, input: values });
    // The runner reports every outcome, except those that an open form shows better.
    if (attempt.signal.aborted || outcome.kind === 'skipped') return;
    if (outcome.kind === 'done') return (onDone ?? form.close)(outcome.result, values);
    const { error } = outcome;
    if (error instanceof FieldError) throw error;
    if (!hasCode(error, 'conflict')) return;
    if (!onConflict) throw error;
    onConflict(error);
  }

  return form;
}

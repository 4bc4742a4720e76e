import type { FieldValues } from 'react-hook-form';

import type { Changed } from '../../panel/client/writeAndVerify';
import type { Change } from '../../runtime/change';
import { useStartChange } from '../panel/useChanges';
import { useRuleForm, type FormOptions } from './useRuleForm';

interface Options<Input, Output, Result extends Changed> extends FormOptions<Input, Output> {
  change: (values: Output) => Change<Result>;
  /** In place of closing the form. */
  onDone?: (result: Result, values: Output) => void;
}

/** A form that starts a change, and closes once it is done. */
export function useChangeForm<Input extends FieldValues, Output, Result extends Changed>({
  change,
  onDone,
  ...options
}: Options<Input, Output, Result>) {
  const start = useStartChange();
  const form = useRuleForm({ ...options, writes: true, onSubmit });

  async function onSubmit(values: Output): Promise<void> {
    const outcome = await start(change(values));
    if (outcome.kind === 'failed') form.setError('root', { message: outcome.message });
    if (outcome.kind === 'done') (onDone ?? form.close)(outcome.result, values);
  }

  return form;
}

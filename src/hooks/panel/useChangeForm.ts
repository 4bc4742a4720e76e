import { useState } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { z } from 'zod';

import type { Changed } from '../../panel/client/writeAndVerify';
import type { Change } from '../../runtime/change';
import { useRuleForm } from '../app/useRuleForm';
import { useStartChange } from './useChanges';

interface Parts<Input, Output, Result extends Changed> {
  rule: z.ZodType<Output, Input>;
  defaults: DefaultValues<Input>;
  change: (values: Output) => Change<Result>;
  onDone: (result: Result, values: Output) => void;
}

/** A form that starts a change. Spread `submit` into the main button; a `FormDialog` also takes `failure`. */
export function useChangeForm<Input extends FieldValues, Output, Result extends Changed>({
  rule,
  defaults,
  change,
  onDone,
}: Parts<Input, Output, Result>) {
  const form = useRuleForm(rule, defaults);
  const start = useStartChange();
  const [failure, setFailure] = useState<string>();

  const send = form.handleSubmit(async (values) => {
    Keyboard.dismiss();
    setFailure(undefined);
    const outcome = await start(change(values));
    if (outcome.kind === 'failed') setFailure(outcome.message);
    if (outcome.kind === 'done') onDone(outcome.result, values);
  });

  const submit = { onPress: () => void send(), loading: form.formState.isSubmitting, writes: true };
  return { form, submit, failure };
}

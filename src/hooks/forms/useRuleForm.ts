import { zodResolver } from '@hookform/resolvers/zod';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { z } from 'zod';

import type { Form } from '../../components/form/form';
import { FieldError } from '../../panel/client/errors';
import { errorMessage } from '../../utils/errorMessage';
import { useToast } from '../app/useToast';
import { useLeaveGuard } from './useLeaveGuard';
import { useSubmission, type Attempt } from './useSubmission';

export interface FormOptions<Input, Output> {
  /** The same rule that `src/panel` applies before it sends the values. */
  rule: z.ZodType<Output, Input>;
  defaults: DefaultValues<Input>;
}

interface Options<Input, Output> extends FormOptions<Input, Output> {
  /** What it throws is shown: a `FieldError` by its field, and anything else on a toast. */
  onSubmit: (values: Output, attempt: Attempt) => unknown;
  writes?: boolean;
}

export type RuleForm<Input extends FieldValues, Output> = UseFormReturn<Input, unknown, Output> & Form;

/** Runs a `FormDialog` or a `FormScreen`. */
export function useRuleForm<Input extends FieldValues, Output>({
  rule,
  defaults,
  onSubmit,
  writes = false,
}: Options<Input, Output>): RuleForm<Input, Output> {
  const toast = useToast();
  const fields = useForm<Input, unknown, Output>({ resolver: zodResolver(rule), defaultValues: defaults });
  const { isDirty, errors } = fields.formState;
  const submission = useSubmission();
  const exits = useLeaveGuard(isDirty, submission);

  function show(error: unknown) {
    const field = error instanceof FieldError && (error.field as FieldPath<Input>);
    if (!field || fields.getValues(field) === undefined) return toast.failure(error);
    fields.setError(field, { message: errorMessage(error) }, { shouldFocus: true });
  }

  async function send(values: Output, attempt: Attempt) {
    Keyboard.dismiss();
    try {
      await onSubmit(values, attempt);
    } catch (error) {
      if (!attempt.signal.aborted) show(error);
    }
  }

  return {
    ...fields,
    ...exits,
    submit: () => void submission.run((attempt) => fields.handleSubmit((values) => send(values, attempt))()),
    isSubmitting: submission.isSubmitting,
    isSent: submission.isSent,
    writes,
    rootError: errors.root?.message,
  };
}

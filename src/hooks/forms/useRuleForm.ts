import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { z } from 'zod';

import { useDialog } from '../../components/DialogHost';
import type { Form } from '../../components/form/form';
import { useLeaveGuard } from './useLeaveGuard';

export interface FormOptions<Input, Output> {
  /** The same rule that `src/panel` applies before it sends the values. */
  rule: z.ZodType<Output, Input>;
  defaults: DefaultValues<Input>;
}

interface Options<Input, Output> extends FormOptions<Input, Output> {
  onSubmit: (values: Output) => unknown;
  onCancel?: () => void;
  writes?: boolean;
}

export type RuleForm<Input extends FieldValues, Output> = UseFormReturn<Input, unknown, Output> & Form;

/** Runs a `FormDialog` or a `FormScreen`. */
export function useRuleForm<Input extends FieldValues, Output>({
  rule,
  defaults,
  onSubmit,
  onCancel,
  writes = false,
}: Options<Input, Output>): RuleForm<Input, Output> {
  const navigation = useNavigation();
  const dialog = useDialog();
  const fields = useForm<Input, unknown, Output>({ resolver: zodResolver(rule), defaultValues: defaults });
  const { isDirty, isSubmitting, errors } = fields.formState;
  const allowLeaving = useLeaveGuard(isDirty && !dialog.isInDialog);

  const send = fields.handleSubmit((values) => {
    Keyboard.dismiss();
    return onSubmit(values);
  });

  function close() {
    if (isSubmitting) onCancel?.();
    if (dialog.isInDialog) return dialog.close();
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  }

  return {
    ...fields,
    submit: () => void (isSubmitting || send()),
    isSubmitting,
    writes,
    close,
    rootError: errors.root?.message,
  };
}

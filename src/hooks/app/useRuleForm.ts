import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';

/** A form checked by the same rule that `src/panel` applies before it sends the values. */
export const useRuleForm = <Input extends FieldValues, Output>(
  rule: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
) => useForm<Input, unknown, Output>({ resolver: zodResolver(rule), defaultValues });

import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { isTypedName } from '../../utils/typedName';
import { useRuleForm } from './useRuleForm';

const rule = z.object({ typed: z.string() });

/** For a dialog that closes and starts a long job once a name has been typed. */
export function useTypedNameForm(name: string, startJob: () => void) {
  const form = useRuleForm({ rule, defaults: { typed: '' }, writes: true, onSubmit });

  function onSubmit() {
    form.close();
    startJob();
  }

  return { form, isTyped: isTypedName(useWatch({ control: form.control, name: 'typed' }), name) };
}

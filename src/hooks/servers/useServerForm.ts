import { useState } from 'react';
import { Keyboard } from 'react-native';

import { t } from '../../locales';
import { hasCode, noAccess } from '../../panel/client/errors';
import { isBlocking, isRefusal } from '../../panel/client/problem';
import { hostOf, isExposed, parsePanelUrl, withScheme } from '../../panel/servers/address';
import { serverFormRule, type ServerForm } from '../../panel/servers/rules';
import type { Server } from '../../storage/servers';
import { useLeaveGuard } from '../app/useLeaveGuard';
import { useRuleForm } from '../app/useRuleForm';
import { useRuntime } from '../app/useRuntime';
import { useToast } from '../app/useToast';
import { mayCallAgain } from '../../state/servers/lockOutWarning';

/** What the user has agreed to. Each holds for one address only. */
interface Consent {
  baseUrl: string;
  pin: string | null;
}

export function useServerForm(existing: Server | undefined, onSaved: () => void) {
  const { fleet, connections, questions } = useRuntime();
  const toast = useToast();
  const { name = '', baseUrl = '', allowSelfSigned = false } = existing ?? {};
  const form = useRuleForm(serverFormRule(!!existing), { name, baseUrl, apiKey: '', allowSelfSigned });
  const [consent, setConsent] = useState<Consent | undefined>(existing);
  const [failure, setFailure] = useState<({ error: unknown } & Consent) | undefined>(() => {
    const problem = existing && connections.statusOf(existing.id).problem;
    return problem && isBlocking(problem)
      ? { error: noAccess(problem), baseUrl, pin: existing.pin }
      : undefined;
  });
  const [exposedUrl, setExposedUrl] = useState<string>();
  const [refusals, setRefusals] = useState(existing ? connections.statusOf(existing.id).refusals : 0);
  const allowLeaving = useLeaveGuard(form.formState.isDirty);

  function finish(savedName: string) {
    allowLeaving();
    toast.show(t('servers.saved', { name: savedName }));
    onSaved();
  }

  async function testAndSave(values: ServerForm, given: Consent | undefined) {
    Keyboard.dismiss();
    setFailure(undefined);
    if (existing && !values.apiKey && hostOf(values.baseUrl) !== hostOf(existing.baseUrl)) {
      return form.setError('apiKey', { message: t('servers.form.keyForNewHost') }, { shouldFocus: true });
    }
    const agreed = given?.baseUrl === values.baseUrl ? given : undefined;
    if (isExposed(values.baseUrl) && !agreed) return setExposedUrl(values.baseUrl);
    if (!(await mayCallAgain(questions, refusals, values.name))) return;

    const pin = (values.allowSelfSigned && agreed?.pin) || null;
    try {
      await fleet.testAndSave(values, pin, existing);
      finish(values.name);
    } catch (error) {
      if (hasCode(error, 'no-access') && error.problem && isRefusal(error.problem)) setRefusals(refusals + 1);
      setFailure({ error, baseUrl: values.baseUrl, pin });
    }
  }

  function submit(given = consent) {
    setExposedUrl(undefined);
    setConsent(given);
    if (!form.formState.isSubmitting) void form.handleSubmit((values) => testAndSave(values, given))();
  }

  return {
    form,
    failure,
    /** Set while the user is being asked about plain http. */
    exposedUrl,
    test: () => submit(),
    acceptHttp: () => exposedUrl && submit({ baseUrl: exposedUrl, pin: null }),
    declineHttp: () => setExposedUrl(undefined),

    trust(pin: string) {
      form.setValue('allowSelfSigned', true, { shouldDirty: true });
      if (failure) submit({ baseUrl: failure.baseUrl, pin });
    },

    retryWith(scheme: 'http' | 'https') {
      const typed = parsePanelUrl(form.getValues('baseUrl'));
      if ('baseUrl' in typed)
        form.setValue('baseUrl', withScheme(typed.baseUrl, scheme), { shouldDirty: true });
      submit();
    },

    /** A server that cannot be reached can still be renamed. */
    saveName: form.handleSubmit(async (values) => {
      if (existing)
        await fleet.rename(existing.id, values.name).then(() => finish(values.name), toast.failure);
    }),
  };
}

import { useRef, useState } from 'react';

import { t } from '../../locales';
import { hasCode, noAccess } from '../../panel/client/errors';
import { isBlocking, isRefusal } from '../../panel/client/problem';
import { entranceOf, hostOf, isExposed, parsePanelUrl, withScheme } from '../../panel/servers/address';
import { serverFormRule, type ServerForm } from '../../panel/servers/rules';
import type { Server } from '../../storage/servers';
import { useRuleForm } from '../forms/useRuleForm';
import { useRuntime } from '../app/useRuntime';
import { useToast } from '../app/useToast';
import { mayCallAgain } from '../../state/servers/lockOutWarning';
import type { Attempt } from '../forms/useSubmission';
import type { WebPanel } from './useWebPanel';

/** What the user has agreed to. Each holds for one address only. */
interface Consent {
  baseUrl: string;
  pin: string | null;
}

export interface PlainHttpQuestion {
  url: string;
  onAccept: () => void;
  onTryHttps: () => void;
}

export function useServerForm(
  existing: Server | undefined,
  askAboutHttp: (question: PlainHttpQuestion) => void,
) {
  const { fleet, connections, questions } = useRuntime();
  const toast = useToast();
  const { name = '', baseUrl = '', allowSelfSigned = false } = existing ?? {};
  const form = useRuleForm({
    rule: serverFormRule(!!existing),
    defaults: { name, baseUrl, apiKey: '', allowSelfSigned },
    onSubmit: testAndSave,
  });
  const consent = useRef<Consent | undefined>(existing);
  const [failure, setFailure] = useState<({ error: unknown; webPanel: WebPanel } & Consent) | undefined>(
    () => {
      const problem = existing && connections.statusOf(existing.id).problem;
      return problem && isBlocking(problem)
        ? { error: noAccess(problem), baseUrl, pin: existing.pin, webPanel: existing }
        : undefined;
    },
  );
  const [refusals, setRefusals] = useState(existing ? connections.statusOf(existing.id).refusals : 0);

  function finish(savedName: string) {
    toast.show(t('servers.saved', { name: savedName }));
    form.close();
  }

  async function testAndSave(values: ServerForm, attempt: Attempt): Promise<void> {
    setFailure(undefined);
    if (existing && !values.apiKey && hostOf(values.baseUrl) !== hostOf(existing.baseUrl)) {
      return form.setError('apiKey', { message: t('servers.form.keyForNewHost') }, { shouldFocus: true });
    }
    const url = values.baseUrl;
    const agreed = consent.current?.baseUrl === url ? consent.current : undefined;
    if (isExposed(url) && !agreed) {
      const onAccept = () => submitWith({ baseUrl: url, pin: null });
      return askAboutHttp({ url, onAccept, onTryHttps: () => retryWith('https') });
    }
    if (!(await mayCallAgain(questions, refusals, values.name, attempt.signal))) return;

    const entrance = entranceOf(form.getValues('baseUrl'));
    const pin = (values.allowSelfSigned && agreed?.pin) || null;
    try {
      await fleet.testAndSave({ ...values, entrance }, pin, existing, attempt);
      finish(values.name);
    } catch (error) {
      if (hasCode(error, 'no-access') && error.problem && isRefusal(error.problem))
        setRefusals((count) => count + 1);
      const webPanel = !entrance && existing?.baseUrl === url ? existing : { url: url + entrance };
      if (!attempt.signal.aborted) setFailure({ error, baseUrl: url, pin, webPanel });
    }
  }

  function submitWith(given: Consent) {
    consent.current = given;
    form.submit();
  }

  function retryWith(scheme: 'http' | 'https') {
    const typed = form.getValues('baseUrl');
    const parsed = parsePanelUrl(typed);
    if ('baseUrl' in parsed)
      form.setValue('baseUrl', withScheme(parsed.baseUrl, scheme) + entranceOf(typed), { shouldDirty: true });
    form.submit();
  }

  return {
    form,
    failure,
    retryWith,

    trust(pin: string) {
      form.setValue('allowSelfSigned', true, { shouldDirty: true });
      if (failure) submitWith({ baseUrl: failure.baseUrl, pin });
    },

    /** A server that cannot be reached can still be renamed. */
    saveName: form.handleSubmit(async (values) => {
      if (existing)
        await fleet.rename(existing.id, values.name).then(() => finish(values.name), toast.failure);
    }),
  };
}

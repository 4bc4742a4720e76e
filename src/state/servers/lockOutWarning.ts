import { t } from '../../locales';
import { REFUSALS_BEFORE_WARNING } from '../../panel/client/problem';
import type { Questions } from '../../runtime/questions';

/** Whether to call a panel that has refused this many calls in a row. Near a lock-out, the user decides. */
export async function mayCallAgain(
  questions: Questions,
  refusals: number,
  serverName: string,
  signal?: AbortSignal,
) {
  if (refusals < REFUSALS_BEFORE_WARNING) return true;
  const warning = {
    title: t('problems.nearLockOut.title'),
    message: t('problems.nearLockOut.message', { count: refusals }),
    action: t('common.tryAgain'),
    destructive: true,
  };
  return questions.confirm(warning, serverName, signal);
}

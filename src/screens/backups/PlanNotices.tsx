import type { Loadable } from '../../components/list/loadable';
import { Notice } from '../../components/Notice';
import { RetryNotice } from '../../components/RetryNotice';
import { translate } from '../../locales';
import { planWarnings, type RestorePlan } from '../../panel/databases/jobs/plan';
import { errorMessage } from '../../utils/errorMessage';

/** What the user must know before a database is restored, or why it cannot be. */
export function PlanNotices({ plan: { data, error, refetch } }: { plan: Loadable<RestorePlan | null> }) {
  if (error) {
    return <RetryNotice tone="bad" text={errorMessage(error)} onRetry={refetch} />;
  }
  return (
    data &&
    planWarnings(data).map((warning) => <Notice key={warning.key} tone="warning" text={translate(warning)} />)
  );
}

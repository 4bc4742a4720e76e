import { Button } from '../../components/Button';
import type { Loadable } from '../../components/list/loadable';
import { Notice } from '../../components/Notice';
import { translate } from '../../locales';
import { useText } from '../../locales/useText';
import { planWarnings, type RestorePlan } from '../../panel/databases/jobs/plan';
import { errorMessage } from '../../utils/errorMessage';

/** What the user must know before a database is restored, or why it cannot be. */
export function PlanNotices({ plan: { data, error, refetch } }: { plan: Loadable<RestorePlan | null> }) {
  const t = useText();
  if (error) {
    return (
      <Notice tone="bad" text={errorMessage(error)}>
        <Button variant="text" label={t('common.retry')} onPress={refetch} />
      </Notice>
    );
  }
  return (
    data &&
    planWarnings(data).map((warning) => <Notice key={warning.key} tone="warning" text={translate(warning)} />)
  );
}

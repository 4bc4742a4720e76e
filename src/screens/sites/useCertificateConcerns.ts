import { useConcernQuery } from '../../hooks/overview/useConcerns';
import { allSitesQuery } from '../../state/sites/queries';
import type { Concern } from '../overview/concern';
import { useServerNavigation } from '../routes';
import { certificateWarning } from './wording';

export function useCertificateConcerns(isDue: boolean): Concern[] | undefined {
  const navigation = useServerNavigation();
  return useConcernQuery(allSitesQuery, isDue)?.flatMap((site): Concern | [] => {
    const warning =
      site.status === 'running' && site.projectType === null && certificateWarning(site.certificate);
    if (!warning) return [];
    return {
      subject: site.name,
      // Once dismissed, it comes back when the certificate has ended rather than every day.
      state: `${site.certificate?.endsOn} ${warning.tone}`,
      icon: 'lock-clock',
      iconTone: warning.tone,
      title: warning.text,
      detail: site.label,
      onPress: () => navigation.navigate('SiteDetail', { site }),
    };
  });
}

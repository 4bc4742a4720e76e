import { applicationsQuery } from '../../state/applications/queries';
import { usePanelQuery } from '../panel/usePanelQuery';

export function useFtpServer() {
  const { data: installed, refetch } = usePanelQuery(applicationsQuery);
  const application = installed?.find(({ kind }) => kind === 'ftp');
  return { application, isMissing: installed !== undefined && !application, refetch };
}

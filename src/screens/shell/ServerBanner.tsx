import { Button } from '../../components/Button';
import { useDialog } from '../../components/DialogHost';
import { Notice } from '../../components/Notice';
import { useIsConnected } from '../../hooks/app/useLink';
import { useStatus } from '../../hooks/servers/useServers';
import { useText } from '../../locales/useText';
import { isBlocking } from '../../panel/client/problem';
import type { Server } from '../../storage/servers';
import { layout } from '../../styles/layout';
import { ProblemDialog } from '../servers/ProblemDialog';
import { TryAgainButton } from '../servers/TryAgainButton';
import { CopyButton } from '../../components/CopyButton';
import { OfflineBanner } from './OfflineBanner';

export function ServerBanner({ server }: { server: Server }) {
  const t = useText();
  const problem = useStatus(server.id, 'problem');
  const dialog = useDialog();
  if (!useIsConnected()) return <OfflineBanner />;
  if (!problem) return null;

  const text = [t(`problems.${problem.cause}.title`), problem.address].filter(Boolean).join(': ');
  return (
    <Notice tone={isBlocking(problem) ? 'bad' : 'warning'} text={text} style={layout.aboveContent}>
      {problem.address !== undefined && <CopyButton text={problem.address} />}
      <Button
        variant="text"
        label={t('problems.details')}
        onPress={() => dialog.open(<ProblemDialog server={server} />)}
      />
      {isBlocking(problem) && <TryAgainButton server={server} variant="text" />}
    </Notice>
  );
}

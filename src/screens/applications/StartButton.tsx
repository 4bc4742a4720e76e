import { Button } from '../../components/Button';
import { useApplicationCommands } from '../../hooks/applications/useApplicationCommands';
import { useIsChanging } from '../../hooks/panel/useChanges';
import { useText } from '../../locales/useText';
import type { ApplicationRef } from '../../panel/applications/control';
import { applicationTarget } from '../../state/targets';

export function StartButton({ application }: { application: ApplicationRef }) {
  const t = useText();
  const { run } = useApplicationCommands();
  return (
    <Button
      writes
      variant="text"
      label={t('applications.start.action')}
      spokenLabel={t('applications.start.title', { name: application.name })}
      loading={useIsChanging(applicationTarget(application))}
      onPress={() => void run(application, 'start')}
    />
  );
}

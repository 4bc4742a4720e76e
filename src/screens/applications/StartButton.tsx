import { Button } from '../../components/Button';
import { translate } from '../../locales';
import { applicationCommand } from '../../state/applications/changes';
import { useIsChanging, useStartChange } from '../../hooks/panel/useChanges';
import { useText } from '../../locales/useText';
import type { ApplicationRef } from '../../panel/applications/control';

export function StartButton({ application }: { application: ApplicationRef }) {
  const t = useText();
  const start = useStartChange();
  const change = applicationCommand(application, 'start');
  return (
    <Button
      writes
      variant="text"
      label={t('applications.start.action')}
      spokenLabel={translate(change.title)}
      loading={useIsChanging(...change.touches)}
      onPress={() => start(change)}
    />
  );
}

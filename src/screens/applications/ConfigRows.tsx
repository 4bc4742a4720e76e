import { Row } from '../../components/Row';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { useIsChanging, useStartChange } from '../../hooks/panel/useChanges';
import { useText } from '../../locales/useText';
import { applyCommandOf, configFilesOf } from '../../panel/applications/configFiles';
import type { Application } from '../../panel/applications/list';
import { nameOf, parentOf } from '../../panel/files/paths';
import { configApplying } from '../../state/applications/configChanges';
import { applicationTarget } from '../../state/targets';
import { useServerNavigation } from '../routes';

export function ConfigRows({ application }: { application: Application }) {
  const t = useText();
  const navigation = useServerNavigation();
  const start = useStartChange();
  const command = applyCommandOf(application.id);
  const isChanging = useIsChanging(applicationTarget(application));

  return (
    <>
      <SectionTitle>{t('applications.configuration')}</SectionTitle>
      {configFilesOf(application.id).map((path) => (
        <Row
          key={path}
          icon="file-cog-outline"
          title={nameOf(path)}
          detail={
            <Text variant="caption" mono tone="muted" oneLine>
              {parentOf(path)}
            </Text>
          }
          onPress={() => navigation.navigate('Editor', { path })}
        />
      ))}
      {command && application.state === 'running' && (
        <Row
          writes
          needsHelper
          busy={isChanging}
          icon="file-refresh-outline"
          title={t('applications.apply.row')}
          detail={t(`applications.apply.by.${command}`)}
          controls={null}
          onPress={() => void start(configApplying(application))}
        />
      )}
    </>
  );
}

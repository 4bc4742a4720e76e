import { Button } from '../../components/Button';
import { useDialog } from '../../components/DialogHost';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useUndo } from '../../hooks/app/useActivity';
import { useText } from '../../locales/useText';
import { parentOf } from '../../panel/files/paths';
import { factsOf, headlineOf, type PastChange } from '../../state/activity/history';
import { useSwitchServer } from '../servers/useSwitchServer';
import { ActivityDialog } from './ActivityDialog';
import { iconOf } from './outcomeIcons';

export function ActivityRow({ entry }: { entry: PastChange }) {
  const t = useText();
  const dialog = useDialog();
  const undo = useUndo(entry);
  const switchServer = useSwitchServer();
  const showFile = (path: string) =>
    switchServer(entry.serverId, { screen: 'Files', params: { path: parentOf(path) } });
  const title = headlineOf(entry);
  const { icon, tone } = iconOf(entry);

  return (
    <Row
      wraps
      icon={icon}
      iconTone={tone}
      title={title}
      detail={
        <Text variant="caption" tone="muted" numberOfLines={2}>
          {factsOf(entry)}
        </Text>
      }
      controls={
        undo && (
          <Button
            writes
            variant="text"
            label={t('common.undo')}
            spokenLabel={t('activity.undoNamed', { title })}
            onPress={undo}
          />
        )
      }
      onPress={() => dialog.open(<ActivityDialog entry={entry} onUndo={undo} onShowFile={showFile} />)}
    />
  );
}

import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { useDialog } from '../../components/DialogHost';
import { Fact } from '../../components/Fact';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { translate } from '../../locales';
import { useText } from '../../locales/useText';
import { causeOf, headlineOf, outcomeOf, type PastChange } from '../../state/activity/history';
import { layout } from '../../styles/layout';
import { formatExact, formatSpan, formatWhen } from '../../utils/times';
import { iconOf } from './outcomeIcons';

interface Props {
  entry: PastChange;
  onUndo?: () => void;
  onShowFile: (path: string) => void;
}

export function ActivityDialog({ entry, onUndo, onShowFile }: Props) {
  const t = useText();
  const dialog = useDialog();
  const { serverName, startedAt, endedAt, undoneAt, keptFile, warnings = [], details = [] } = entry;
  const [title, headline, cause] = [translate(entry.title), headlineOf(entry), causeOf(entry)];
  const { tone } = iconOf(entry);
  const undoEndsAt = onUndo && entry.undo?.expiresAt;

  return (
    <Dialog
      title={title}
      serverName={serverName}
      buttons={
        <>
          <Button variant="text" label={t('common.close')} onPress={dialog.close} />
          {onUndo && <Button writes label={t('common.undo')} onPress={dialog.closing(onUndo)} />}
        </>
      }
    >
      <View style={layout.row}>
        <Badge label={t(`activity.outcome.${outcomeOf(entry)}`)} tone={tone} />
      </View>
      {cause ? <Notice tone={tone} text={cause} /> : headline !== title && <Text selectable>{headline}</Text>}
      {warnings.map((warning, index) => (
        <Notice key={index} tone="warning" text={translate(warning)} />
      ))}
      {details.length > 0 && (
        <Text selectable tone="muted">
          {details.map(translate).join('\n')}
        </Text>
      )}
      {keptFile !== undefined && (
        <>
          <Fact mono label={t('activity.keptFile')} value={keptFile} />
          <Button
            variant="outlined"
            icon="folder-outline"
            label={t('activity.showInFiles')}
            onPress={dialog.closing(() => onShowFile(keptFile))}
          />
        </>
      )}
      <Fact label={t('activity.started')} value={formatExact(startedAt)} />
      {endedAt !== undefined && endedAt - startedAt >= 1000 && (
        <Fact label={t('activity.took')} value={formatSpan(endedAt - startedAt)} />
      )}
      {undoEndsAt !== undefined && <Fact label={t('activity.undoUntil')} value={formatWhen(undoEndsAt)} />}
      {undoneAt !== undefined && <Fact label={t('activity.undone')} value={formatExact(undoneAt)} />}
    </Dialog>
  );
}

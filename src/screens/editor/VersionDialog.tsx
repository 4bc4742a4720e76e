import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { useDialog } from '../../components/DialogHost';
import { Loaded } from '../../components/list/Loaded';
import { Skeleton } from '../../components/list/Skeleton';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import { useText } from '../../locales/useText';
import type { EarlierVersion } from '../../panel/editor/history';
import type { TextFile } from '../../panel/editor/open';
import { versionQuery } from '../../state/editor/queries';
import { formatWhen } from '../../utils/times';
import { Difference } from './Difference';

export interface VersionChoice {
  file: TextFile;
  isDirty: boolean;
  onRestore: (version: TextFile) => void;
}

export function VersionDialog({
  file,
  isDirty,
  version,
  onRestore,
}: VersionChoice & { version: EarlierVersion }) {
  const t = useText();
  const { close } = useDialog();
  const reading = usePanelQuery(versionQuery(version.path, file.encoding), { gcTime: 0 });
  const { data: earlier } = reading;
  const isSame = earlier?.text === file.text;

  return (
    <Dialog
      title={formatWhen(version.replacedAt * 1000)}
      buttons={
        <>
          <Button variant="text" label={t('common.cancel')} onPress={close} />
          <Button
            writes
            label={t('editor.history.restore')}
            disabled={!earlier || isSame || file.isLocked}
            onPress={() => earlier && onRestore(earlier)}
          />
        </>
      }
    >
      <Loaded query={reading} skeleton={<Skeleton rows={3} />}>
        {({ text }) =>
          isSame ? (
            <Text>{t('editor.history.same')}</Text>
          ) : (
            <>
              <Text>{t('editor.history.message')}</Text>
              {isDirty && <Notice tone="warning" text={t('editor.history.dropsEdits')} />}
              <Difference of="history" before={file.text} after={text} />
            </>
          )
        }
      </Loaded>
    </Dialog>
  );
}

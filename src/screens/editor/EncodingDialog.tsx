import { useMemo } from 'react';

import { Dialog } from '../../components/Dialog';
import { useDialog } from '../../components/DialogHost';
import { Text } from '../../components/Text';
import { useText } from '../../locales/useText';
import { undecode, type TextFile } from '../../panel/editor/open';
import { EncodingChoices } from './EncodingChoices';

/** For a file whose encoding was chosen wrongly. */
export function EncodingDialog({ file, onDecoded }: { file: TextFile; onDecoded: (file: TextFile) => void }) {
  const t = useText();
  const { close } = useDialog();
  const undecoded = useMemo(() => undecode(file), [file]);
  function choose(decoded: TextFile) {
    close();
    onDecoded(decoded);
  }
  return (
    <Dialog title={t('editor.encoding.title')}>
      <Text tone="muted">{t('editor.encoding.question')}</Text>
      <EncodingChoices {...undecoded} onDecoded={choose} />
    </Dialog>
  );
}

import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useText } from '../../locales/useText';
import type { TextFile } from '../../panel/editor/body';
import { ConfigFault } from '../../panel/editor/configFault';
import { layout } from '../../styles/layout';
import { errorMessage } from '../../utils/errorMessage';

interface Props {
  file: TextFile;
  /** Why the last save failed. It stays in view while the text is mended. */
  failure: unknown;
  isRestored: boolean;
  onGoToLine: (line: number) => void;
  onDismiss: () => void;
  onDiscard: () => void;
}

/** The one thing that the user most needs to know about this text, if there is any. */
export function EditorNotice({ file, failure, isRestored, onGoToLine, onDismiss, onDiscard }: Props) {
  const t = useText();

  if (failure !== undefined) {
    const line = failure instanceof ConfigFault ? failure.line : null;
    return (
      <ScrollView keyboardShouldPersistTaps="always" style={[layout.aboveContent, styles.failure]}>
        <Notice tone="bad" text={errorMessage(failure)}>
          {line !== null && (
            <Button variant="text" label={t('editor.line.goTo', { line })} onPress={() => onGoToLine(line)} />
          )}
          <Button variant="text" label={t('common.close')} onPress={onDismiss} />
        </Notice>
      </ScrollView>
    );
  }
  if (file.readOnly) {
    const reason = t(`editor.readOnly.${file.readOnly}`, { encoding: file.encoding });
    return <Notice icon="lock-outline" text={reason} style={layout.aboveContent} />;
  }
  if (!isRestored) return null;
  return (
    <Notice icon="history" text={t('editor.restored')} style={layout.aboveContent}>
      <Button variant="text" label={t('common.discard')} onPress={onDiscard} />
    </Notice>
  );
}

const styles = StyleSheet.create({ failure: { flexGrow: 0, maxHeight: '40%' } });

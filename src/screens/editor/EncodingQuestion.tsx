import { StyleSheet } from 'react-native';

import { Notice } from '../../components/Notice';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { useText } from '../../locales/useText';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import { EncodingChoices, type EncodingChoicesProps } from './EncodingChoices';

/** In place of the editor, for a file that does not declare its encoding. */
export function EncodingQuestion(props: EncodingChoicesProps) {
  const t = useText();
  return (
    <ScrollBody contentStyle={[layout.readable, styles.content]}>
      <Notice icon="translate" text={t('editor.encoding.question')} />
      <EncodingChoices {...props} />
    </ScrollBody>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: space.lg, gap: space.sm } });

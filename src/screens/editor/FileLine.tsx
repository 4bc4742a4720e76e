import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import type { TextFile } from '../../panel/editor/open';
import { printable } from '../../panel/helper';
import { layout } from '../../styles/layout';
import { usePalette } from '../../styles/theme';
import { space } from '../../styles/tokens';
import { BOM, lineEndsOf } from '../../utils/edits';

function describeForm({ encoding, text }: TextFile) {
  const lineEnds = lineEndsOf(text).map((end) => end.name);
  return `${encoding}${text.startsWith(BOM) ? ' BOM' : ''} · ${lineEnds.join('+')}`;
}

/** Which file this is, and the encoding and line ends that a save keeps. */
export function FileLine({ file, children }: { file: TextFile; children: ReactNode }) {
  const borderColor = usePalette().line;
  const form = useMemo(() => describeForm(file), [file]);
  return (
    <View style={[layout.row, styles.line, { borderColor }]}>
      <Text mono oneLine variant="caption" tone="muted" maxFontSizeMultiplier={1.3} style={styles.path}>
        {printable(file.path)}
      </Text>
      {children || (
        <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.3} style={styles.form}>
          {form}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { paddingLeft: space.lg, paddingRight: space.xs, minHeight: 28, borderBottomWidth: 1 },
  path: { flex: 1, fontSize: 11 },
  form: { marginRight: space.md },
});

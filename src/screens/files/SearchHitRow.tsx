import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useText } from '../../locales/useText';
import type { FileEntry } from '../../panel/files/entries';
import { shown } from '../../panel/files/names';
import { parentOf } from '../../panel/files/paths';
import type { SearchHit } from '../../panel/files/search';
import { layout } from '../../styles/layout';
import { space, TOUCH_TARGET } from '../../styles/tokens';
import { iconOf } from './kinds';

function Excerpt({ line, text }: { line: string; text: string }) {
  const start = line.toLowerCase().indexOf(text.toLowerCase());
  const [from, to] = start < 0 ? [0, 0] : [start, start + text.length];
  return (
    <Text mono variant="caption" numberOfLines={2} style={layout.fill}>
      {line.slice(0, from)}
      <Text mono strong variant="caption" tone="accent">
        {line.slice(from, to)}
      </Text>
      {line.slice(to)}
    </Text>
  );
}

interface Props {
  hit: SearchHit;
  text: string;
  openEntry: (entry: FileEntry, line?: number) => void;
  openFolder: (path: string) => void;
}

export function SearchHitRow({ hit: { entry, parent, lines }, text, openEntry, openFolder }: Props) {
  const t = useText();
  const name = shown(entry.name);
  return (
    <View>
      <Row
        icon={iconOf(entry)}
        title={name}
        detail={
          parent && (
            <Text mono oneLine variant="caption" tone="muted">
              {shown(parent)}
            </Text>
          )
        }
        onPress={() => openEntry(entry, lines[0]?.number)}
        controls={
          parent ? (
            <IconButton
              icon="folder-open-outline"
              label={t('files.search.showFolder', { name })}
              onPress={() => openFolder(parentOf(entry.path))}
            />
          ) : null
        }
      />
      {lines.map((line) => (
        <Touchable key={line.number} onPress={() => openEntry(entry, line.number)} style={styles.line}>
          <Text mono variant="caption" tone="muted" style={styles.number}>
            {line.number}
          </Text>
          <Excerpt line={line.text} text={text} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TOUCH_TARGET,
    paddingVertical: space.xs,
    paddingRight: space.lg,
  },
  number: { minWidth: TOUCH_TARGET, textAlign: 'right' },
});

import { StyleSheet, View } from 'react-native';

import { Checkbox } from '../../../components/Checkbox';
import { Text } from '../../../components/Text';
import { useText } from '../../../locales/useText';
import { layout } from '../../../styles/layout';

const classes = [
  ['owner', 6],
  ['group', 3],
  ['others', 0],
] as const;
const rights = [
  ['read', 4],
  ['write', 2],
  ['execute', 1],
] as const;

/** A mode's nine bits as boxes to tick. */
export function ModeGrid({ perms, onChange }: { perms: string; onChange: (perms: string) => void }) {
  const t = useText();
  const mode = parseInt(perms, 8) & 0o777;

  return (
    <View>
      <View style={styles.line}>
        <View style={layout.fill} />
        {rights.map(([right]) => (
          <View key={right} style={styles.cell}>
            <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.2}>
              {t(`files.permissions.${right}`)}
            </Text>
          </View>
        ))}
      </View>
      {classes.map(([who, shift]) => (
        <View key={who} style={styles.line}>
          <Text maxFontSizeMultiplier={1.3} style={layout.fill}>
            {t(`files.permissions.${who}`)}
          </Text>
          {rights.map(([right, bit]) => (
            <View key={right} style={styles.cell}>
              <Checkbox
                label={`${t(`files.permissions.${who}`)}: ${t(`files.permissions.${right}`)}`}
                value={(mode & (bit << shift)) !== 0}
                onChange={() => onChange((mode ^ (bit << shift)).toString(8).padStart(3, '0'))}
              />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1, alignItems: 'center' },
});

import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { useDialog } from '../../components/DialogHost';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import type { Subject } from '../../hooks/logs/useLogChoice';
import { useText } from '../../locales/useText';
import type { LogKind } from '../../panel/logs/logs';
import { statusClasses, type RequestFilter } from '../../panel/logs/traffic';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import { SubjectDialog } from './SubjectDialog';

const groups = [
  { name: 'panel', kinds: ['panelOperation', 'panelRunning', 'task'] },
  { name: 'site', kinds: ['siteOperation', 'siteAccess', 'siteError'] },
] as const;
const GROUP_NAME_WIDTH = 52;
const LARGEST_TEXT = 1.2;

interface Props {
  kind: LogKind;
  onKind: (kind: LogKind) => void;
  subject: Subject | null;
  filter: RequestFilter;
  onFilter: (part: Partial<RequestFilter>) => void;
}

export function LogPickers({ kind, onKind, subject, filter, onFilter }: Props) {
  const t = useText();
  const dialog = useDialog();
  const { fontScale } = useWindowDimensions();
  const width = GROUP_NAME_WIDTH * Math.min(LARGEST_TEXT, fontScale);

  return (
    <View style={[layout.margins, styles.pickers]}>
      <View style={[layout.wrap, styles.groups]}>
        {groups.map(({ name, kinds }) => (
          <View key={name} style={styles.group}>
            <Text
              aria-hidden
              variant="caption"
              tone="muted"
              maxFontSizeMultiplier={LARGEST_TEXT}
              style={{ minWidth: width }}
            >
              {t(`logs.groups.${name}`)}
            </Text>
            <View style={layout.fill}>
              <Segments<LogKind>
                evenly={fontScale <= 1}
                label={t(`logs.groups.${name}`)}
                choices={kinds.map((value) => ({
                  value,
                  label: t(`logs.kinds.${value}.short`),
                  spokenLabel: t(`logs.kinds.${value}.name`),
                }))}
                value={kind}
                onChange={onKind}
              />
            </View>
          </View>
        ))}
      </View>
      {subject?.chosen && (
        <View style={styles.chips}>
          <Chip
            label={subject.chosen.label}
            spokenLabel={t(`logs.${subject.name}.chosen`, { name: subject.chosen.label })}
            endIcon="menu-down"
            onPress={() => dialog.open(<SubjectDialog subject={subject} />)}
          />
          {kind === 'siteAccess' && (
            <View role="radiogroup" aria-label={t('logs.status')} style={styles.chips}>
              {statusClasses.map((statusClass) => (
                <Chip
                  key={statusClass}
                  role="radio"
                  label={statusClass === 'all' ? t('logs.all') : statusClass}
                  selected={statusClass === filter.statusClass}
                  onPress={() => onFilter({ statusClass })}
                />
              ))}
            </View>
          )}
          {(['address', 'path'] as const).map(
            (part) =>
              filter[part] !== undefined && (
                <Chip
                  key={part}
                  selected
                  label={filter[part]}
                  spokenLabel={t('logs.removeFilter', { name: filter[part] })}
                  endIcon="close"
                  onPress={() => onFilter({ [part]: undefined })}
                />
              ),
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pickers: { marginVertical: space.xs },
  groups: { columnGap: space.lg, rowGap: 6, marginBottom: space.xs },
  group: { ...layout.row, flexGrow: 1, flexBasis: 280 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});

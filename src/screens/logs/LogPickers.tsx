import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SelectField } from '../../components/form/SelectField';
import { useScreenWidth } from '../../components/screen/useScreenWidth';
import { Segments } from '../../components/Segments';
import type { Subject } from '../../hooks/logs/useLogChoice';
import { useText } from '../../locales/useText';
import { statusClasses, type StatusClass } from '../../panel/logs/entry';
import { logKinds, type LogKind } from '../../panel/logs/logs';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';

const ONE_ROW_WIDTH = 640;
const NAME_WIDTH = 170;

interface Props {
  kind: LogKind;
  onKind: (kind: LogKind) => void;
  subject: Subject | null;
  statusClass: StatusClass;
  onStatusClass: (statusClass: StatusClass) => void;
}

export function LogPickers({ kind, onKind, subject, statusClass, onStatusClass }: Props) {
  const t = useText();
  const width = useScreenWidth();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[layout.aboveContent, styles.pickers]}>
      <Segments
        label={t('logs.kind')}
        choices={logKinds.map((value) => ({ value, label: t(`logs.kinds.${value}.name`) }))}
        perRow={width < ONE_ROW_WIDTH ? 3 : undefined}
        value={kind}
        onChange={onKind}
      />
      {subject?.chosen && (
        <View style={[layout.wrap, styles.narrowing]}>
          <View style={[styles.subject, { flexBasis: NAME_WIDTH * fontScale }]}>
            <SelectField
              label={t(`logs.${subject.name}.label`)}
              choices={subject.choices}
              value={subject.chosen.value}
              onChange={subject.choose}
            />
          </View>
          {kind === 'siteAccess' && (
            <View style={styles.statuses}>
              <Segments
                label={t('logs.status')}
                choices={statusClasses.map((value) => ({
                  value,
                  label: value === 'all' ? t('logs.all') : value,
                }))}
                value={statusClass}
                onChange={onStatusClass}
              />
            </View>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pickers: { gap: space.sm },
  narrowing: { alignItems: 'flex-start', rowGap: 0 },
  subject: { flexGrow: 4, flexShrink: 1 },
  statuses: { flexGrow: 1, flexBasis: 140, marginTop: space.sm },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import { translate } from '../../locales';
import { useText } from '../../locales/useText';
import { describeAdaptation, type ImportPlan } from '../../panel/databases/jobs/plan';
import { printable } from '../../panel/helper';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';

interface SectionProps {
  title: string;
  tables?: string[];
  namesAll?: boolean;
  children?: ReactNode;
}

function Section({ title, tables, namesAll, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <Text role="heading" strong tone="muted">
        {title}
      </Text>
      {tables && (
        <Text mono variant="caption" numberOfLines={namesAll ? undefined : 3}>
          {printable(tables.join(', '))}
        </Text>
      )}
      {children}
    </View>
  );
}

interface Props {
  name: string;
  plan: ImportPlan;
  keepsOtherTables: boolean;
  onKeep: (keeps: boolean) => void;
}

/** What an import adapts and replaces, and the choice about the tables that its file lacks. */
export function ImportEffects({ name, plan: { way, file }, keepsOtherTables, onKeep }: Props) {
  const t = useText();
  const { replacedTables = [], otherTables = [] } = way === 'patch' ? {} : file;
  const adaptations = [...new Set(file.adaptations.map(describeAdaptation).map(translate))];

  return (
    <>
      {adaptations.length > 0 && (
        <Section title={t('databases.import.adapted')}>
          {adaptations.map((text) => (
            <View key={text} style={layout.row}>
              <Icon name="check" tone="good" size={20} />
              <Text style={layout.fill}>{text}</Text>
            </View>
          ))}
        </Section>
      )}
      {replacedTables.length > 0 && (
        <Section
          title={t('databases.import.replaced', { name, count: replacedTables.length })}
          tables={replacedTables}
        />
      )}
      {otherTables.length > 0 && (
        <Section
          title={t('databases.import.others', { name, count: otherTables.length })}
          tables={otherTables}
          namesAll={!keepsOtherTables}
        >
          <Segments
            label={t('databases.import.othersLabel')}
            choices={[
              { value: 'keep', label: t('databases.import.keep', { count: otherTables.length }) },
              { value: 'remove', label: t('databases.import.remove', { count: otherTables.length }) },
            ]}
            value={keepsOtherTables ? 'keep' : 'remove'}
            onChange={(choice) => onKeep(choice === 'keep')}
          />
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm } });

import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { useText } from '../../locales/useText';
import type { Search } from '../../panel/files/search';
import { space } from '../../styles/tokens';

export type Scope = Pick<Search, 'inSubfolders' | 'inContents'>;

export function SearchScope({ scope, onChange }: { scope: Scope; onChange: (scope: Scope) => void }) {
  const t = useText();
  return (
    <View role="group" aria-label={t('files.search.scope')} style={styles.bar}>
      {(['inSubfolders', 'inContents'] as const).map((part) => (
        <Chip
          key={part}
          role="checkbox"
          label={t(`files.search.${part}`)}
          selected={scope[part]}
          onPress={() => onChange({ ...scope, [part]: !scope[part] })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
  },
});

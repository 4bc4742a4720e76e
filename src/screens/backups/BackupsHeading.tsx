import { View } from 'react-native';

import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { Warning } from '../../components/Warning';
import { useText } from '../../locales/useText';
import { layout } from '../../styles/layout';
import { errorMessage } from '../../utils/errorMessage';
import { joinFacts } from '../../utils/joinFacts';

interface Props {
  usableCount: number;
  copyCount: number;
  copiesError: Error | null;
  /** Says whose clock the times are on, where that differs from the phone's. */
  clock?: string;
}

export function BackupsHeading({ usableCount, copyCount, copiesError, clock }: Props) {
  const t = useText();
  const counts = [
    usableCount > 0 && t('backups.count', { count: usableCount }),
    copyCount > 0 && t('backups.copies', { count: copyCount }),
  ].filter(Boolean);

  return (
    <>
      {counts.length > 0 && <SectionTitle>{joinFacts([...counts, clock])}</SectionTitle>}
      <View style={layout.margins}>
        {copyCount > 0 && (
          <Text variant="caption" tone="muted">
            {t('backups.retention')}
          </Text>
        )}
        {copiesError && <Warning text={t('backups.copiesUnread', { cause: errorMessage(copiesError) })} />}
      </View>
    </>
  );
}

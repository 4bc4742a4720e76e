import { useState } from 'react';
import { View } from 'react-native';

import { Dialog } from '../../components/Dialog';
import { useDialog } from '../../components/DialogHost';
import { TextField } from '../../components/form/TextField';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import type { Subject } from '../../hooks/logs/useLogChoice';
import { useText } from '../../locales/useText';
import { matcherFor } from '../../panel/client/search';
import { space } from '../../styles/tokens';

const MOST_WITHOUT_SEARCH = 8;
const MOST_SHOWN = 50;

/** Chooses the site or task whose log is shown. */
export function SubjectDialog({ subject: { name, choices, chosen, choose } }: { subject: Subject }) {
  const t = useText();
  const dialog = useDialog();
  const [search, setSearch] = useState('');
  const isSought = matcherFor(search);
  const found = choices.filter(({ label }) => isSought(label));

  return (
    <Dialog title={t(`logs.${name}.choose`)}>
      {choices.length > MOST_WITHOUT_SEARCH && (
        <TextField label={t('common.search')} value={search} onChangeText={setSearch} />
      )}
      <View style={{ marginHorizontal: -space.lg }}>
        {found.slice(0, MOST_SHOWN).map(({ value, label }) => (
          <Row
            key={value}
            icon={name === 'site' ? 'web' : 'calendar-clock-outline'}
            title={label}
            badge={value === chosen?.value && <Icon name="check" />}
            controls={null}
            onPress={dialog.closing(() => choose(value))}
          />
        ))}
      </View>
      {found.length === 0 && <Text tone="muted">{t('common.noMatches', { search })}</Text>}
      {found.length > MOST_SHOWN && (
        <Text tone="muted">{t('logs.moreChoices', { number: found.length - MOST_SHOWN })}</Text>
      )}
    </Dialog>
  );
}

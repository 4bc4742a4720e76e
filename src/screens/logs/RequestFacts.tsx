import { View } from 'react-native';

import { Button } from '../../components/Button';
import { CopyField } from '../../components/CopyField';
import { Text } from '../../components/Text';
import { useText } from '../../locales/useText';
import type { AccessRequest } from '../../panel/logs/entry';
import { layout } from '../../styles/layout';
import { BlockButton } from './BlockButton';

interface Props {
  request: AccessRequest;
  siteName: string;
  onShowAll: () => void;
}

/** Who made a request, and what can be done about them. */
export function RequestFacts({ request: { address, forwardedFor }, siteName, onShowAll }: Props) {
  const t = useText();
  const forwards = forwardedFor !== undefined;
  return (
    <>
      {address !== '' && (
        <CopyField label={t(forwards ? 'logs.connecting' : 'logs.address')} value={address} />
      )}
      {forwards && (
        <>
          <CopyField label={t('logs.forwardedFor')} value={forwardedFor} />
          <Text variant="caption" tone="muted">
            {t(address ? 'logs.forgeable' : 'logs.onlyForwarded')}
          </Text>
        </>
      )}
      <View style={layout.wrap}>
        <Button variant="outlined" icon="filter-outline" label={t('logs.itsRequests')} onPress={onShowAll} />
        <BlockButton
          variant="outlined"
          icon="cancel"
          address={address}
          siteName={siteName}
          forwards={forwards}
        />
      </View>
    </>
  );
}

import { StyleSheet, View } from 'react-native';

import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { space } from '../../styles/tokens';

interface Props<Name> {
  choices: { encoding: Name; sample: string }[];
  labelOf: (encoding: Name) => string;
  onChoose: (encoding: Name) => void;
}

/** The same bytes as each encoding reads them, so that the user can pick the one that makes sense. */
export function EncodingList<Name extends string>({ choices, labelOf, onChoose }: Props<Name>) {
  return (
    <View style={styles.rows}>
      {choices.map(({ encoding, sample }) => (
        <Row
          key={encoding}
          title={labelOf(encoding)}
          wraps
          detail={
            <Text mono variant="caption" tone="muted" numberOfLines={3}>
              {sample}
            </Text>
          }
          onPress={() => onChoose(encoding)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -space.lg } });

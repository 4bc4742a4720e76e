import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FormField, type FormFieldProps } from '../../components/form/FormField';
import { useText } from '../../locales/useText';
import { parseDomain, readableDomain, splitList } from '../../panel/sites/domainNames';
import { domainsIn, MOST_DOMAINS } from '../../panel/sites/rules';
import { space } from '../../styles/tokens';
import { DomainChips } from './DomainChips';

/** The text stays as it was typed or pasted, and chips below it show how it is understood. */
export function DomainsField<Values extends FieldValues, Output>(
  props: Omit<FormFieldProps<Values, Output>, 'label'>,
) {
  const t = useText();
  const { field, fieldState } = useController({ control: props.control, name: props.name });
  const typed: string = field.value;
  // The last word may be only half typed.
  const finished = splitList(typed).slice(0, fieldState.invalid || /[\s,;]$/.test(typed) ? undefined : -1);
  const refused = finished.slice(0, MOST_DOMAINS).filter((item) => 'fault' in parseDomain(item));

  return (
    <View style={styles.field}>
      <FormField
        {...props}
        label={t('sites.domains.title')}
        hint={t('sites.domains.hint')}
        mono
        multiline
        autoFocus
      />
      <DomainChips names={domainsIn(typed).map(readableDomain)} refused={[...new Set(refused)]} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.sm } });

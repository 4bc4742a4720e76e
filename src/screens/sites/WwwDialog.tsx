import { Controller } from 'react-hook-form';

import { FormDialog } from '../../components/form/FormDialog';
import { Notice } from '../../components/Notice';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import { Warning } from '../../components/Warning';
import { useEditForm } from '../../hooks/forms/useEditForm';
import { useText } from '../../locales/useText';
import { readableName, type Domain } from '../../panel/sites/domainNames';
import { isCovered } from '../../panel/sites/domains';
import type { Site } from '../../panel/sites/sites';
import { wwwChoices, type WwwChoice, type WwwPair } from '../../panel/sites/www';
import { describeWww, wwwEdit } from '../../state/sites/edits';

interface Props {
  site: Site;
  pair: WwwPair;
  domains: Domain[];
}

function SideEffects({ site, pair, domains, choice }: Props & { choice: Exclude<WwwChoice, 'both'> }) {
  const t = useText();
  const [to, from] = choice === 'bare' ? [pair.bare, pair.www] : [pair.www, pair.bare];
  return (
    <>
      {!domains.some(({ name }) => name === from.name) && (
        <Notice text={t('sites.www.adds', { domain: readableName(from.name) })} />
      )}
      {site.certificate && !isCovered(site, to) && (
        <Notice tone="warning" text={t('sites.www.losesHttps', { domain: readableName(to.name) })} />
      )}
    </>
  );
}

export function WwwDialog(props: Props) {
  const t = useText();
  const form = useEditForm(wwwEdit(props.site, props.pair));
  const choices = wwwChoices.map((value) => ({ value, label: t(`sites.www.labels.${value}`) }));

  return (
    <FormDialog title={t('sites.www.title')} form={form} action={t('common.save')}>
      <Controller
        control={form.control}
        name="choice"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <>
            <Segments label={t('sites.www.title')} choices={choices} value={value} onChange={onChange} />
            <Text>{describeWww(value, props.pair)}</Text>
            {value !== 'both' && <SideEffects {...props} choice={value} />}
            {error?.message !== undefined && <Warning tone="bad" text={error.message} />}
          </>
        )}
      />
    </FormDialog>
  );
}

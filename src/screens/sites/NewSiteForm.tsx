import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { FormField } from '../../components/form/FormField';
import { FormScreen } from '../../components/form/FormScreen';
import { PasswordField } from '../../components/form/PasswordField';
import { SelectField } from '../../components/form/SelectField';
import { SwitchRow } from '../../components/form/SwitchRow';
import { usePasswordGenerator } from '../../hooks/app/usePasswordGenerator';
import { useNewSiteForm } from '../../hooks/sites/useNewSiteForm';
import { useHasHelper } from '../../hooks/panel/useHelperSocket';
import { useText } from '../../locales/useText';
import type { SiteCreated } from '../../panel/sites/create';
import type { LoginKind, NewSite } from '../../panel/sites/newSite';
import { presetNames } from '../../panel/sites/presets';
import { layout } from '../../styles/layout';
import { FolderField } from '../files/FolderField';
import { DomainsField } from './DomainsField';
import { PhpField } from './PhpField';

interface LoginProps {
  control: Control<NewSite>;
  kind: LoginKind;
  lacksServer: boolean;
}

function OptionalLogin({ control, kind, lacksServer }: LoginProps) {
  const t = useText();
  const generate = usePasswordGenerator();
  const { value: isWanted, onChange } = useController({ control, name: `${kind}.isWanted` }).field;
  return (
    <View style={layout.stack}>
      <SwitchRow
        label={t(`sites.${kind}.create`)}
        hint={t(lacksServer ? `sites.${kind}.notInstalled` : `sites.${kind}.about`)}
        disabled={lacksServer && !isWanted}
        value={isWanted}
        onChange={onChange}
      />
      {isWanted && (
        <>
          <FormField control={control} name={`${kind}.name`} label={t(`sites.${kind}.name`)} mono />
          <PasswordField
            control={control}
            name={`${kind}.password`}
            label={t(`sites.${kind}.password`)}
            generate={generate}
          />
        </>
      )}
    </View>
  );
}

function PresetField({ control, onChosen }: { control: Control<NewSite>; onChosen: () => void }) {
  const t = useText();
  const { value, onChange } = useController({ control, name: 'preset' }).field;
  if (!useHasHelper()) return null;
  return (
    <SelectField
      label={t('sites.presets.title')}
      choices={presetNames.map((name) => ({ value: name, label: t(`sites.presets.${name}.name`) }))}
      hint={t(`sites.presets.${value}.hint`)}
      value={value}
      onChange={(preset) => {
        onChange(preset);
        onChosen();
      }}
    />
  );
}

export function NewSiteForm({ onCreated }: { onCreated: (site: NewSite, created: SiteCreated) => void }) {
  const t = useText();
  const { form, propose, setup, phpVersions } = useNewSiteForm(onCreated);
  const { control } = form;

  return (
    <FormScreen title={t('sites.create.title')} form={form} action={t('common.create')}>
      <DomainsField control={control} name="domains" onChangeText={propose} />
      <FolderField control={control} name="path" label={t('sites.root')} />
      <PresetField control={control} onChosen={propose} />
      <PhpField control={control} name="phpVersion" versions={phpVersions} />
      <OptionalLogin control={control} kind="database" lacksServer={setup?.mysql === null} />
      <OptionalLogin control={control} kind="ftp" lacksServer={setup?.ftp === null} />
    </FormScreen>
  );
}

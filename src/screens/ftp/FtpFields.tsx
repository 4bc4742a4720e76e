import type { Control } from 'react-hook-form';

import { FormField } from '../../components/form/FormField';
import { PasswordField } from '../../components/form/PasswordField';
import { usePasswordGenerator } from '../../hooks/app/usePasswordGenerator';
import { useServer } from '../../hooks/panel/useServer';
import { useText } from '../../locales/useText';
import { ftpPasswordHint, type FtpAccountInput } from '../../panel/ftp/rules';
import { FolderField } from '../files/FolderField';

interface Props {
  control: Control<FtpAccountInput>;
  isNew: boolean;
  onChangePath?: () => void;
}

/** What a new account and an edited one have in common. */
export function FtpFields({ control, isNew, onChangePath }: Props) {
  const t = useText();
  const { edition } = useServer();
  const generate = usePasswordGenerator();
  return (
    <>
      <PasswordField
        control={control}
        name="password"
        label={isNew ? undefined : t('ftp.form.newPassword')}
        hint={isNew ? ftpPasswordHint(edition) : t('ftp.form.keepPassword')}
        generate={generate}
      />
      <FolderField
        control={control}
        name="path"
        label={t('ftp.path')}
        hint={t(isNew ? 'ftp.form.newOwner' : 'ftp.form.movedOwner')}
        onChangeText={onChangePath}
      />
      <FormField control={control} name="note" label={t('common.note')} autoCapitalize="sentences" />
    </>
  );
}

import { useState } from 'react';
import { z } from 'zod';

import { FormDialog } from '../../components/form/FormDialog';
import { PasswordField } from '../../components/form/PasswordField';
import { Notice } from '../../components/Notice';
import { usePasswordGenerator } from '../../hooks/app/usePasswordGenerator';
import { passwordChange } from '../../state/databases/changes';
import { passwordObstacleQuery } from '../../state/databases/queries';
import { useChangeForm } from '../../hooks/panel/useChangeForm';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import { useText } from '../../locales/useText';
import { databasePasswordRule } from '../../panel/databases/rules';
import type { DatabaseDialogProps } from './dialogs';

const rule = z.object({ password: databasePasswordRule });

export function PasswordDialog({ database, onDismiss, onOpen }: DatabaseDialogProps) {
  const t = useText();
  const obstacle = usePanelQuery(passwordObstacleQuery(database)).data;
  const generate = usePasswordGenerator();
  const [suggested] = useState(generate);
  const { form, submit, failure } = useChangeForm({
    rule,
    defaults: { password: suggested },
    change: ({ password }) => passwordChange(database, password),
    onDone: () => onOpen('login'),
  });

  return (
    <FormDialog
      title={t('databases.password.title', { name: database.name })}
      submit={{ ...submit, label: t('common.save'), disabled: !!obstacle }}
      failure={failure}
      onDismiss={onDismiss}
    >
      {obstacle ? (
        <Notice tone="warning" text={`${obstacle}\n${t('databases.password.comesBack')}`} />
      ) : (
        <PasswordField
          control={form.control}
          name="password"
          label={t('databases.password.label')}
          hint={t('databases.password.hint')}
          generate={generate}
        />
      )}
    </FormDialog>
  );
}

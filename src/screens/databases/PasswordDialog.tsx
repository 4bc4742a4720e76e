import { useState } from 'react';
import { z } from 'zod';

import { FormDialog } from '../../components/form/FormDialog';
import { PasswordField } from '../../components/form/PasswordField';
import { Notice } from '../../components/Notice';
import { usePasswordGenerator } from '../../hooks/app/usePasswordGenerator';
import type { Database } from '../../panel/databases/list';
import { passwordChange } from '../../state/databases/changes';
import { passwordChangeRefusalQuery } from '../../state/databases/queries';
import { useChangeForm } from '../../hooks/forms/useChangeForm';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import { translate } from '../../locales';
import { useText } from '../../locales/useText';
import { databasePasswordRule } from '../../panel/databases/rules';

const rule = z.object({ password: databasePasswordRule });

export function PasswordDialog({ database, onDone }: { database: Database; onDone: () => void }) {
  const t = useText();
  const refusal = usePanelQuery(passwordChangeRefusalQuery(database)).data;
  const generate = usePasswordGenerator();
  const [suggested] = useState(generate);
  const form = useChangeForm({
    rule,
    defaults: { password: suggested },
    change: ({ password }) => passwordChange(database, password),
    onDone,
  });

  return (
    <FormDialog
      title={t('databases.password.title', { name: database.name })}
      form={form}
      action={t('common.save')}
      disabled={!!refusal}
    >
      {refusal ? (
        <Notice tone="warning" text={`${translate(refusal)}\n${t('databases.password.comesBack')}`} />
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

import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { FormDialog } from '../../components/form/FormDialog';
import { FormField } from '../../components/form/FormField';
import { SwitchRow } from '../../components/form/SwitchRow';
import { Segments } from '../../components/Segments';
import { Warning } from '../../components/Warning';
import { useIsConnected } from '../../hooks/app/useLink';
import { useRuleForm } from '../../hooks/forms/useRuleForm';
import { useServer } from '../../hooks/panel/useServer';
import { useText } from '../../locales/useText';
import { speaksSocketIo, sshLoginRule, takesPassphrase } from '../../panel/terminal/login';
import { onAbort } from '../../utils/onAbort';
import type { TerminalProps } from './props';

const methods = ['password', 'key'] as const;

export function LoginDialog({ terminal: { access, session } }: TerminalProps) {
  const t = useText();
  const { edition, baseUrl } = useServer();
  const isOnline = useIsConnected();
  const current = useStore(access.state);
  const hasShell = useStore(session.state, (state) => state.phase === 'connected');
  const [isKept, setKept] = useState(current.isKept);
  const form = useRuleForm({
    rule: sshLoginRule,
    defaults: {
      user: current.login?.user ?? 'root',
      method: current.login?.method ?? 'password',
      password: '',
      privateKey: '',
      passphrase: '',
    },
    async onSubmit(login, { signal }) {
      const stopListening = onAbort(signal, () => session.close('closed'));
      const closeReason = await access.logIn(login, isKept).finally(stopListening);
      if (signal.aborted) return;
      if (closeReason) form.setError('root', { message: closeReason.message });
      else form.close();
    },
  });
  const { control, setValue } = form;
  const method = useWatch({ control, name: 'method' });

  return (
    <FormDialog
      title={t('terminal.login.title')}
      form={form}
      action={t('terminal.login.action')}
      disabled={!isOnline}
    >
      <FormField control={control} name="user" label={t('terminal.login.user')} mono />
      <Segments
        label={t('terminal.login.method')}
        choices={methods.map((value) => ({ value, label: t(`terminal.login.methods.${value}`) }))}
        value={method}
        onChange={(value) => setValue('method', value)}
      />
      {method === 'password' && (
        <FormField
          control={control}
          name="password"
          label={t('terminal.login.password')}
          mono
          secret
          autoFocus
          onSubmitEditing={form.submit}
        />
      )}
      {method === 'key' && (
        <FormField
          control={control}
          name="privateKey"
          label={t('terminal.login.key')}
          hint={t(
            takesPassphrase(edition)
              ? 'terminal.login.keyHint'
              : speaksSocketIo(edition)
                ? 'terminal.login.rsaKeyHint'
                : 'terminal.login.openKeyHint',
          )}
          mono
          multiline
          autoFocus
          style={styles.key}
        />
      )}
      {method === 'key' && takesPassphrase(edition) && (
        <FormField control={control} name="passphrase" label={t('terminal.login.passphrase')} mono secret />
      )}
      <SwitchRow
        label={t('terminal.login.keep')}
        hint={t('terminal.login.keepHint')}
        value={isKept}
        onChange={setKept}
      />
      {baseUrl.startsWith('http:') && <Warning text={t('terminal.login.plainHttp')} />}
      {hasShell && !form.isSubmitting && <Warning text={t('terminal.login.closesShell')} />}
    </FormDialog>
  );
}

const styles = StyleSheet.create({ key: { height: 112 } });

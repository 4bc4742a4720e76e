import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { FormDialog } from '../../components/form/FormDialog';
import { FormField } from '../../components/form/FormField';
import { SwitchRow } from '../../components/form/SwitchRow';
import { Segments } from '../../components/Segments';
import { Warning } from '../../components/Warning';
import { useIsConnected } from '../../hooks/app/useLink';
import { useRuleForm } from '../../hooks/app/useRuleForm';
import { useServer } from '../../hooks/panel/useServer';
import { useText } from '../../locales/useText';
import type { CloseReason } from '../../panel/terminal/closeReasons';
import { speaksSocketIo, sshLoginRule, takesPassphrase } from '../../panel/terminal/login';
import type { TerminalProps } from './props';

const methods = ['password', 'key'] as const;

export function LoginDialog({
  terminal: { access, session },
  onDismiss,
}: TerminalProps & { onDismiss: () => void }) {
  const t = useText();
  const { edition, baseUrl } = useServer();
  const isOnline = useIsConnected();
  const current = useStore(access.state);
  const hasShell = useStore(session.state, (state) => state.phase === 'connected');
  const [isKept, setKept] = useState(current.isKept);
  const [failure, setFailure] = useState<CloseReason>();
  const { control, handleSubmit, setValue, formState } = useRuleForm(sshLoginRule, {
    user: current.login?.user ?? 'root',
    method: current.login?.method ?? 'password',
    password: '',
    privateKey: '',
    passphrase: '',
  });
  const method = useWatch({ control, name: 'method' });
  const loading = formState.isSubmitting;

  const logIn = handleSubmit(async (login) => {
    Keyboard.dismiss();
    setFailure(undefined);
    const closeReason = await access.logIn(login, isKept);
    if (closeReason) setFailure(closeReason);
    else onDismiss();
  });
  const submit = () => void (loading || logIn());

  function cancel() {
    if (loading) session.close('closed');
    onDismiss();
  }

  return (
    <FormDialog
      title={t('terminal.login.title')}
      onDismiss={cancel}
      failure={failure?.message}
      submit={{ label: t('terminal.login.action'), onPress: submit, loading, disabled: !isOnline }}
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
          onSubmitEditing={submit}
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
      {hasShell && !loading && <Warning text={t('terminal.login.closesShell')} />}
    </FormDialog>
  );
}

const styles = StyleSheet.create({ key: { height: 112 } });

import type { RouteProp } from '@react-navigation/native';
import { useRef } from 'react';
import { useController, useWatch } from 'react-hook-form';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Button } from '../../components/Button';
import { useDialog } from '../../components/DialogHost';
import { FormField } from '../../components/form/FormField';
import { FormScreen } from '../../components/form/FormScreen';
import { SwitchRow } from '../../components/form/SwitchRow';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useServerForm } from '../../hooks/servers/useServerForm';
import { useSavedServer } from '../../hooks/servers/useServers';
import { useText } from '../../locales/useText';
import { space } from '../../styles/tokens';
import { useFleetNavigation, type FleetRoutes } from '../routes';
import { DuplicateNotice } from './DuplicateNotice';
import { PlainHttpDialog } from './PlainHttpDialog';
import { TestFailure } from './TestFailure';

export function ServerFormScreen({ route }: { route: RouteProp<FleetRoutes, 'ServerForm'> }) {
  const t = useText();
  const dialog = useDialog();
  const navigation = useFleetNavigation();
  const scroll = useRef<KeyboardAwareScrollViewRef>(null);
  const existing = useSavedServer(route.params?.serverId);
  const { form, failure, ...actions } = useServerForm(existing, (question) =>
    dialog.open(<PlainHttpDialog {...question} />),
  );
  const { control, setFocus, formState } = form;
  const selfSigned = useController({ control, name: 'allowSelfSigned' }).field;
  const typedUrl = useWatch({ control, name: 'baseUrl' });
  const isOnlyRenamed = existing && Object.keys(formState.dirtyFields).join() === 'name';

  return (
    <FormScreen
      title={t(existing ? 'servers.edit' : 'servers.add')}
      subtitle={existing?.name}
      scrollRef={scroll}
      form={form}
      action={t('servers.form.test')}
    >
      <FormField
        control={control}
        name="name"
        label={t('servers.form.name')}
        autoFocus={!existing}
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('baseUrl')}
      />
      <FormField
        control={control}
        name="baseUrl"
        label={t('servers.form.url')}
        hint={t('servers.form.urlHint')}
        mono
        inputMode="url"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('apiKey')}
      />
      <DuplicateNotice typed={typedUrl} ownId={existing?.id} />
      <FormField
        control={control}
        name="apiKey"
        label={t('servers.form.key')}
        hint={t(existing ? 'servers.form.keyKept' : 'servers.form.keyHint')}
        mono
        secret
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      <SwitchRow
        label={t('servers.form.selfSigned')}
        hint={t('servers.form.selfSignedHint')}
        value={selfSigned.value}
        onChange={selfSigned.onChange}
      />
      <Text variant="caption" tone="muted">
        {t('servers.form.testSaves')}
      </Text>
      {failure && (
        <TestFailure
          {...failure}
          onTrust={actions.trust}
          onRetryWith={actions.retryWith}
          onLayout={({ nativeEvent }) => scroll.current?.scrollTo({ y: nativeEvent.layout.y - space.sm })}
        />
      )}
      {isOnlyRenamed && (
        <Button variant="outlined" label={t('servers.form.saveName')} onPress={actions.saveName} />
      )}
      <Notice text={t('servers.form.whitelist')} icon="ip-network-outline">
        <Button
          variant="text"
          label={t('servers.form.help')}
          icon="help-circle-outline"
          onPress={() => navigation.navigate('ConnectionHelp')}
        />
      </Notice>
    </FormScreen>
  );
}

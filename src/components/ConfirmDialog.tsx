import { useForm, useWatch } from 'react-hook-form';

import { useText } from '../locales/useText';
import { isTypedName } from '../utils/typedName';
import { Button } from './Button';
import { CodeBlock } from './CodeBlock';
import { Dialog } from './Dialog';
import { TypedNameField } from './form/TypedNameField';
import { Text } from './Text';

interface Props {
  title: string;
  message: string;
  code?: string;
  action: string;
  decline?: string;
  destructive?: boolean;
  typedName?: string;
  serverName?: string;
  answer: (agreed: boolean) => void;
}

export function ConfirmDialog({
  message,
  code,
  action,
  decline,
  destructive,
  typedName,
  answer,
  ...dialog
}: Props) {
  const t = useText();
  const { control } = useForm({ defaultValues: { typed: '' } });
  const typed = useWatch({ control, name: 'typed' });
  const isReady = typedName === undefined || isTypedName(typed, typedName);

  return (
    <Dialog
      {...dialog}
      onDismiss={() => answer(false)}
      buttons={
        <>
          <Button variant="text" label={decline ?? t('common.cancel')} onPress={() => answer(false)} />
          <Button label={action} destructive={destructive} disabled={!isReady} onPress={() => answer(true)} />
        </>
      }
    >
      <Text>{message}</Text>
      {code !== undefined && <CodeBlock>{code}</CodeBlock>}
      {typedName !== undefined && <TypedNameField control={control} name={typedName} autoFocus />}
    </Dialog>
  );
}

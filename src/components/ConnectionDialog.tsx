import { useText } from '../locales/useText';
import { Button } from './Button';
import { CopyButton } from './CopyButton';
import { CopyField } from './CopyField';
import { Dialog, type DialogProps } from './Dialog';
import { useDialog } from './DialogHost';

export interface ConnectionDetail {
  label: string;
  value: string;
  secret?: boolean;
}

interface Props extends Pick<DialogProps, 'title'>, Partial<Pick<DialogProps, 'children'>> {
  details: ConnectionDetail[];
  /** Some have not been read yet, so there is no "all" to copy. */
  isPartial?: boolean;
}

/** What a client program needs in order to log in, to copy piece by piece or all at once. */
export function ConnectionDialog({ details, isPartial, children, ...dialog }: Props) {
  const t = useText();
  const { close } = useDialog();
  const everything = details.map(({ label, value }) => `${label}: ${value}`).join('\n');
  return (
    <Dialog
      {...dialog}
      buttons={
        <>
          {!isPartial && <CopyButton text={everything} label={t('common.copyAll')} />}
          <Button label={t('common.done')} onPress={close} />
        </>
      }
    >
      {details.map((detail) => (
        <CopyField key={detail.label} {...detail} />
      ))}
      {children}
    </Dialog>
  );
}

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import type { Loadable } from '../../components/list/loadable';
import { Loaded } from '../../components/list/Loaded';
import { useText } from '../../locales/useText';

interface Props {
  title: string;
  query: Loadable<unknown>;
  onDismiss: () => void;
}

/** Takes a dialog's place while what it shows is loading, or has failed to load. */
export function WaitingDialog({ query, ...dialog }: Props) {
  const t = useText();
  return (
    <Dialog
      {...dialog}
      buttons={<Button variant="text" label={t('common.close')} onPress={dialog.onDismiss} />}
    >
      <Loaded query={query}>{() => null}</Loaded>
    </Dialog>
  );
}

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Segments } from '../../components/Segments';
import { textSizes, useTextSize } from '../../hooks/terminal/useTextSize';
import { useText } from '../../locales/useText';

const choices = textSizes.map((value) => ({ value, label: String(value) }));

export function TextSizeDialog({ onDismiss }: { onDismiss: () => void }) {
  const t = useText();
  const { size, choose } = useTextSize();
  const title = t('terminal.textSize');
  return (
    <Dialog
      title={title}
      onDismiss={onDismiss}
      buttons={<Button label={t('common.done')} onPress={onDismiss} />}
    >
      <Segments label={title} choices={choices} perRow={3} value={size} onChange={choose} />
    </Dialog>
  );
}

import { IconButton } from '../../components/IconButton';
import { usePending } from '../../components/usePending';

/** Spins for as long as the removal of its own row takes. */
export function RemoveButton({ label, onRemove }: { label: string; onRemove: () => Promise<unknown> }) {
  const { isPending, track } = usePending();
  return (
    <IconButton
      writes
      icon="trash-can-outline"
      label={label}
      loading={isPending}
      onPress={() => track(onRemove())}
    />
  );
}

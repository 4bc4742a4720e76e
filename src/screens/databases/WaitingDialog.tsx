import { Dialog } from '../../components/Dialog';
import type { Loadable } from '../../components/list/loadable';
import { Loaded } from '../../components/list/Loaded';

/** Takes a dialog's place while what it shows is loading, or has failed to load. */
export function WaitingDialog({ title, query }: { title: string; query: Loadable<unknown> }) {
  return (
    <Dialog title={title}>
      <Loaded query={query}>{() => null}</Loaded>
    </Dialog>
  );
}

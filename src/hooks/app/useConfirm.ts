import { useFrame } from '../../components/screen/frame';
import type { Confirmation } from '../../panel/client/job';
import { useRuntime } from './useRuntime';

/** Asks in the shared dialog. A change to a server carries its own `confirm` instead. */
export function useConfirm() {
  const { questions } = useRuntime();
  const { serverName } = useFrame();
  return (confirmation: Confirmation) => questions.confirm(confirmation, serverName);
}

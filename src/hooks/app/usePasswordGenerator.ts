import { generatePassword } from '../../utils/password';
import { useServices } from './useRuntime';

export function usePasswordGenerator() {
  const { crypto } = useServices();
  return () => generatePassword(crypto.randomBytes);
}

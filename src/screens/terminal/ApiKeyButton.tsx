import { Button, type ButtonProps } from '../../components/Button';
import { useApiKeyShell } from '../../hooks/terminal/useApiKeyShell';
import type { TerminalProps } from './props';

export function ApiKeyButton({
  terminal,
  ...appearance
}: TerminalProps & Pick<ButtonProps, 'variant' | 'style'>) {
  const action = useApiKeyShell(terminal);
  return action && <Button {...appearance} {...action} />;
}

import {
  createContext,
  useCallback,
  useContext,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard } from 'react-native';

interface DialogControl {
  /** Shows a dialog over this screen or dialog, and removes it with them. Its props stay as given here. */
  open: (dialog: ReactElement, onClose?: () => void) => void;
  /** Inside a dialog: closes it. */
  close: () => void;
  /** Inside a dialog: makes a handler that closes it and then acts. */
  closing: (action: () => void) => () => void;
  /** Inside a dialog: shows another in its place. */
  replace: (dialog: ReactElement) => void;
  isInDialog: boolean;
}

export const DialogContext = createContext<DialogControl | null>(null);

export function useDialog() {
  const control = useContext(DialogContext);
  if (!control) throw new Error('useDialog needs a DialogHost around it');
  return control;
}

interface Props extends Partial<Pick<DialogControl, 'close' | 'replace'>> {
  children: ReactNode;
}

let lastId = 0;
const nextId = () => (lastId += 1);

/** Lies around each screen and each dialog, and draws the one dialog that it has opened. */
export function DialogHost({ children, close, replace }: Props) {
  const [shown, setShown] = useState<{ id: number; dialog: ReactElement; close: () => void }>();

  const open = useCallback<DialogControl['open']>((dialog, onClose) => {
    const id = nextId();
    Keyboard.dismiss();
    setShown({
      id,
      dialog,
      close() {
        setShown((current) => (current?.id === id ? undefined : current));
        onClose?.();
      },
    });
  }, []);

  const control = useMemo<DialogControl>(
    () => ({
      open,
      close: () => close?.(),
      closing: (action) => () => {
        close?.();
        action();
      },
      replace: replace ?? open,
      isInDialog: !!close,
    }),
    [open, close, replace],
  );

  return (
    <DialogContext value={control}>
      {children}
      {shown && (
        <DialogHost key={shown.id} close={shown.close} replace={open}>
          {shown.dialog}
        </DialogHost>
      )}
    </DialogContext>
  );
}

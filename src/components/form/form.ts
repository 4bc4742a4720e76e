import type { Loadable } from '../list/loadable';

/** What a form's dialog or screen needs of the hook that runs it. */
export interface Form {
  submit: () => void;
  isSubmitting: boolean;
  /** Leaving no longer stops what was submitted. */
  isSent: boolean;
  /** Submitting changes the server. */
  writes: boolean;
  /** Leaves without a question. */
  close: () => void;
  /** Leaves, but asks before it discards input. */
  dismiss: () => void;
  /** The read of its first values, until they are in. */
  opening?: Loadable<unknown>;
  /** A fault of the input that belongs to no single field. */
  rootError?: string;
}

export interface FormProps {
  form: Form;
  /** The label of the main button. */
  action: string;
  destructive?: boolean;
  disabled?: boolean;
}

export const submitButtonOf = ({ form, action, destructive, disabled }: FormProps) => ({
  label: action,
  onPress: form.submit,
  loading: form.isSubmitting,
  writes: form.writes,
  destructive,
  disabled: disabled || form.opening !== undefined,
});

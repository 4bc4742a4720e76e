import { useState } from 'react';

/** State that starts afresh with each new subject, where building the component anew by a key is too slow. */
export function useStateFor<Value>(subject: string | undefined, initial: Value) {
  const [value, setValue] = useState(initial);
  const [current, setCurrent] = useState(subject);
  if (current !== subject) {
    setCurrent(subject);
    setValue(initial);
  }
  return [value, setValue] as const;
}

import { useMemo, useState } from 'react';

export type Toggle = ReturnType<typeof useToggle>;

/** Whether a dialog or a menu is open. */
export function useToggle(initial = false) {
  const [isOn, setOn] = useState(initial);
  return useMemo(() => ({ isOn, turnOn: () => setOn(true), turnOff: () => setOn(false) }), [isOn]);
}

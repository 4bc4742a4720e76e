import { Keyboard } from 'react-native';

import { formatTimeOfDay, type TimeOfDay } from '../../utils/timeOfDay';
import { useToggle } from '../useToggle';
import { PickerField, type PickerFieldProps } from './PickerField';
import { TimeDialog } from './TimeDialog';

interface Props extends Pick<PickerFieldProps, 'label' | 'hint' | 'error'> {
  value: TimeOfDay;
  onChange: (time: TimeOfDay) => void;
}

export function TimeField({ value, onChange, ...field }: Props) {
  const picker = useToggle();

  function open() {
    Keyboard.dismiss();
    picker.turnOn();
  }

  function pick(time: TimeOfDay) {
    picker.turnOff();
    onChange(time);
  }

  return (
    <>
      <PickerField {...field} text={formatTimeOfDay(value)} icon="clock-outline" onPress={open} />
      {picker.isOn && (
        <TimeDialog title={field.label} initial={value} onPick={pick} onDismiss={picker.turnOff} />
      )}
    </>
  );
}

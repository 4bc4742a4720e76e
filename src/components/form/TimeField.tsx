import { Keyboard, useWindowDimensions } from 'react-native';
import { TimePickerModal } from 'react-native-paper-dates';

import { useText } from '../../locales/useText';
import { formatTimeOfDay, type TimeOfDay } from '../../utils/timeOfDay';
import { useToggle } from '../useToggle';
import { PickerField } from './PickerField';
import { pickerLocale } from './pickerLocale';

const CLOCK_FACE_WIDTH = 328;

interface Props {
  label: string;
  value: TimeOfDay;
  onChange: (time: TimeOfDay) => void;
  hint?: string;
  error?: string;
}

export function TimeField({ value, onChange, ...box }: Props) {
  const t = useText();
  const picker = useToggle();
  const hasRoomForClock = useWindowDimensions().width > CLOCK_FACE_WIDTH;

  function open() {
    Keyboard.dismiss();
    picker.turnOn();
  }

  return (
    <>
      <PickerField {...box} text={formatTimeOfDay(value)} icon="clock-outline" onPress={open} />
      {picker.isOn && (
        <TimePickerModal
          visible
          use24HourClock
          locale={pickerLocale()}
          label={box.label}
          hours={value.hour}
          minutes={value.minute}
          defaultInputType={hasRoomForClock ? 'picker' : 'keyboard'}
          cancelLabel={t('common.cancel')}
          confirmLabel={t('common.done')}
          onDismiss={picker.turnOff}
          onConfirm={({ hours, minutes }) => {
            picker.turnOff();
            // The picker gives midnight as 24.
            onChange({ hour: hours % 24, minute: minutes });
          }}
        />
      )}
    </>
  );
}

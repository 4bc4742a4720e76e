import { DateTime } from 'luxon';
import { useMemo } from 'react';
import { View } from 'react-native';
import { DatePickerModal } from 'react-native-paper-dates';

import { formatDate } from '../../utils/times';
import { useToggle } from '../useToggle';
import { PickerField, type PickerFieldProps } from './PickerField';
import { pickerLocale } from './pickerLocale';

/** Days are written `2027-01-07`, and belong to no time zone. */
interface Props extends Pick<PickerFieldProps, 'label' | 'hint' | 'error'> {
  value: string;
  onChange: (day: string) => void;
  earliest?: string;
  latest?: string;
}

const midnightOf = (day: string) => DateTime.fromISO(day).toJSDate();

export function DateField({ value, onChange, earliest, latest, ...field }: Props) {
  const calendar = useToggle();
  // A new Date object would make the open calendar forget the day just tapped.
  const date = useMemo(() => midnightOf(value), [value]);
  return (
    <View>
      <PickerField
        {...field}
        icon="calendar-outline"
        text={formatDate(date.getTime())}
        onPress={calendar.turnOn}
      />
      {calendar.isOn && (
        <DatePickerModal
          visible
          mode="single"
          locale={pickerLocale()}
          label={field.label}
          date={date}
          validRange={{
            startDate: earliest ? midnightOf(earliest) : undefined,
            endDate: latest ? midnightOf(latest) : undefined,
          }}
          onDismiss={calendar.turnOff}
          onConfirm={(picked) => {
            calendar.turnOff();
            if (picked.date)
              onChange(DateTime.fromJSDate(picked.date).toFormat('yyyy-MM-dd', { locale: 'en-US' }));
          }}
        />
      )}
    </View>
  );
}

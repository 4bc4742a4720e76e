import { DateTime } from 'luxon';
import { useMemo, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { DatePickerModalContent } from 'react-native-paper-dates';

import { space } from '../../styles/tokens';
import { formatDate } from '../../utils/times';
import { ModalSheet } from '../ModalSheet';
import { useIsLow } from '../screen/useIsLow';
import { useToggle } from '../useToggle';
import { PickerField, type PickerFieldProps } from './PickerField';
import { pickerLocale } from './pickerLocale';

const HEIGHT = 568;

/** Days are written `2027-01-07`, and belong to no time zone. */
interface Props extends Pick<PickerFieldProps, 'label' | 'hint' | 'error'> {
  value: string;
  onChange: (day: string) => void;
  earliest?: string;
  latest?: string;
}

const midnightOf = (day: string) => DateTime.fromISO(day).toJSDate();

/** The calendar cannot shrink, so on a phone held sideways it scrolls. */
function Room({ children }: { children: ReactNode }) {
  return useIsLow() ? <ScrollView contentContainerStyle={styles.whole}>{children}</ScrollView> : children;
}

export function DateField({ value, onChange, earliest, latest, ...field }: Props) {
  const calendar = useToggle();
  // A new Date object would make the open calendar forget the day just tapped.
  const date = useMemo(() => midnightOf(value), [value]);

  function open() {
    Keyboard.dismiss();
    calendar.turnOn();
  }

  return (
    <>
      <PickerField {...field} icon="calendar-outline" text={formatDate(date.getTime())} onPress={open} />
      {calendar.isOn && (
        // The library's own modal has no name for screen readers, and would lie above the app lock.
        <ModalSheet
          label={field.label}
          widest={360}
          margin={space.xs}
          height={HEIGHT}
          onDismiss={calendar.turnOff}
        >
          <Room>
            <DatePickerModalContent
              mode="single"
              disableSafeTop
              disableStatusBar
              locale={pickerLocale()}
              label={field.label}
              placeholder={field.label}
              date={date}
              validRange={{
                startDate: earliest ? midnightOf(earliest) : undefined,
                endDate: latest ? midnightOf(latest) : undefined,
              }}
              onDismiss={calendar.turnOff}
              onConfirm={(picked) => {
                calendar.turnOff();
                const day = picked.date && DateTime.fromJSDate(picked.date).toISODate();
                if (day) onChange(day);
              }}
            />
          </Room>
        </ModalSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  whole: { height: HEIGHT },
});

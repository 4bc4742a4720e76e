import { DateTime } from 'luxon';
import { useMemo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { DatePickerModalContent } from 'react-native-paper-dates';

import { space } from '../../styles/tokens';
import { formatDate } from '../../utils/times';
import { useDialog } from '../DialogHost';
import { ModalSheet } from '../ModalSheet';
import { PickerField, type PickerFieldProps } from './PickerField';
import { pickerLocale } from './pickerLocale';

const HEIGHT = 568;
const SYSTEM_BARS = 96;

/** Days are written `2027-01-07`, and belong to no time zone. */
interface Props extends Pick<PickerFieldProps, 'label' | 'hint' | 'error'> {
  value: string;
  onChange: (day: string) => void;
  earliest?: string;
  latest?: string;
}

const midnightOf = (day: string) => DateTime.fromISO(day).toJSDate();

/** The calendar cannot shrink, so on a low screen it scrolls. */
function Room({ children }: { children: ReactNode }) {
  const fits = useWindowDimensions().height >= HEIGHT + SYSTEM_BARS;
  return fits ? children : <ScrollView contentContainerStyle={styles.whole}>{children}</ScrollView>;
}

function CalendarDialog({ label, value, onChange, earliest, latest }: Props) {
  const { close } = useDialog();
  // A new Date object would make the calendar forget the day just tapped.
  const date = useMemo(() => midnightOf(value), [value]);

  return (
    // The library's own modal has no name for screen readers, and would lie above the app lock.
    <ModalSheet label={label} widest={360} margin={space.xs} height={HEIGHT} onDismiss={close}>
      <Room>
        <DatePickerModalContent
          mode="single"
          disableSafeTop
          disableStatusBar
          locale={pickerLocale()}
          label={label}
          placeholder={label}
          date={date}
          validRange={{
            startDate: earliest ? midnightOf(earliest) : undefined,
            endDate: latest ? midnightOf(latest) : undefined,
          }}
          onDismiss={close}
          onConfirm={(picked) => {
            close();
            const day = picked.date && DateTime.fromJSDate(picked.date).toISODate();
            if (day) onChange(day);
          }}
        />
      </Room>
    </ModalSheet>
  );
}

export function DateField(props: Props) {
  const { label, hint, error, value } = props;
  const dialog = useDialog();
  return (
    <PickerField
      label={label}
      hint={hint}
      error={error}
      icon="calendar-outline"
      text={formatDate(midnightOf(value).getTime())}
      onPress={() => dialog.open(<CalendarDialog {...props} />)}
    />
  );
}

const styles = StyleSheet.create({
  whole: { height: HEIGHT },
});

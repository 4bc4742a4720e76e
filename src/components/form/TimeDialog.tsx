import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TimePicker } from 'react-native-paper-dates';

import { useText } from '../../locales/useText';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import { twoDigits, type TimeOfDay } from '../../utils/timeOfDay';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { useDialog } from '../DialogHost';
import { IconButton } from '../IconButton';
import { useToggle } from '../useToggle';
import { TextField } from './TextField';

const NARROWEST_FOR_CLOCK = 350;
const highest = { hour: 23, minute: 59 };

interface PartProps {
  part: keyof TimeOfDay;
  initial: number;
  /** Gets NaN while the text is out of range. */
  onChange: (value: number) => void;
}

/** In place of the picker's own fields, which turn a slip such as 32 into another time without a word. */
function TypedPart({ part, initial, onChange }: PartProps) {
  const t = useText();
  const [text, setText] = useState(twoDigits(initial));
  const isValid = (digits: string) => /^\d{1,2}$/.test(digits) && Number(digits) <= highest[part];
  return (
    <View style={layout.fill}>
      <TextField
        selectTextOnFocus
        autoFocus={part === 'hour'}
        keyboardType="number-pad"
        label={t(`time.${part}Field`)}
        value={text}
        error={isValid(text) ? undefined : t('rules.range', { min: 0, max: highest[part] })}
        onChangeText={(typed: string) => {
          const digits = typed.normalize('NFKC').trim();
          setText(digits);
          onChange(isValid(digits) ? Number(digits) : NaN);
        }}
      />
    </View>
  );
}

interface Props {
  title: string;
  initial: TimeOfDay;
  onPick: (time: TimeOfDay) => void;
}

export function TimeDialog({ title, initial, onPick }: Props) {
  const t = useText();
  const { close, closing } = useDialog();
  const { width, height } = useWindowDimensions();
  const [time, setTime] = useState(initial);
  const [hand, setHand] = useState<'hours' | 'minutes'>('hours');
  const typing = useToggle();
  const isIncomplete = Number.isNaN(time.hour + time.minute);
  // In landscape the picker puts its clock beside the digits, which no dialog has room for.
  const clockFits = width >= NARROWEST_FOR_CLOCK && width <= height;
  const showsClock = clockFits && !typing.isOn;
  const otherWay = showsClock
    ? ({ icon: 'keyboard-outline', label: t('time.useKeys'), onPress: typing.turnOn } as const)
    : ({ icon: 'clock-outline', label: t('time.useClock'), onPress: typing.turnOff } as const);

  function type(part: keyof TimeOfDay, value: number) {
    typing.turnOn();
    setTime({ ...time, [part]: value });
  }

  return (
    <Dialog
      title={title}
      buttons={
        <>
          <View style={styles.start}>
            {clockFits && <IconButton {...otherWay} disabled={isIncomplete} />}
          </View>
          <Button variant="text" label={t('common.cancel')} onPress={close} />
          <Button label={t('common.done')} disabled={isIncomplete} onPress={closing(() => onPick(time))} />
        </>
      }
    >
      <View style={styles.parts}>
        {showsClock ? (
          <TimePicker
            use24HourClock
            inputType="picker"
            inputFontSize={44}
            hours={time.hour}
            minutes={time.minute}
            focused={hand}
            onFocusInput={setHand}
            onChange={({ hours, minutes, focused }) => {
              // The picker gives midnight as 24.
              setTime({ hour: hours % 24, minute: minutes });
              if (focused) setHand(focused);
            }}
          />
        ) : (
          (['hour', 'minute'] as const).map((part) => (
            <TypedPart key={part} part={part} initial={time[part]} onChange={(value) => type(part, value)} />
          ))
        )}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  parts: { flexDirection: 'row', justifyContent: 'center', gap: space.md },
  start: { flexGrow: 1 },
});

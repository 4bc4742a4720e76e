import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TimePicker } from 'react-native-paper-dates';

import { useText } from '../../locales/useText';
import { layout } from '../../styles/layout';
import type { TimeOfDay } from '../../utils/timeOfDay';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { IconButton } from '../IconButton';
import { useToggle } from '../useToggle';
import { pickerLocale } from './pickerLocale';

const NARROWEST_FOR_CLOCK = 350;

interface Props {
  title: string;
  initial: TimeOfDay;
  onPick: (time: TimeOfDay) => void;
  onDismiss: () => void;
}

export function TimeDialog({ initial, onPick, ...dialog }: Props) {
  const t = useText();
  const { width, height } = useWindowDimensions();
  const [time, setTime] = useState(initial);
  const [hand, setHand] = useState<'hours' | 'minutes'>('hours');
  const typing = useToggle();
  // In landscape the picker puts its clock beside the digits, which no dialog has room for.
  const clockFits = width >= NARROWEST_FOR_CLOCK && width <= height;
  const otherWay = typing.isOn
    ? ({ icon: 'clock-outline', label: t('time.useClock'), onPress: typing.turnOff } as const)
    : ({ icon: 'keyboard-outline', label: t('time.useKeys'), onPress: typing.turnOn } as const);

  return (
    <Dialog
      {...dialog}
      buttons={
        <>
          <View style={layout.fill}>{clockFits && <IconButton {...otherWay} />}</View>
          <Button look="text" label={t('common.cancel')} onPress={dialog.onDismiss} />
          <Button label={t('common.done')} onPress={() => onPick(time)} />
        </>
      }
    >
      <View style={styles.picker}>
        <TimePicker
          use24HourClock
          locale={pickerLocale()}
          inputType={clockFits && !typing.isOn ? 'picker' : 'keyboard'}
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
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({ picker: { alignItems: 'center' } });

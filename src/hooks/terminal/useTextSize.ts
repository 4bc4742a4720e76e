import { useWindowDimensions } from 'react-native';

import { SETTINGS_ID } from '../../storage/settings';
import { textSizeRecords } from '../../storage/terminal';
import { useRecords, useStored } from '../app/useRecords';
import { useToast } from '../app/useToast';

const USUAL_SIZE = 12;
const SMALLEST_SIZE = 8;
const LARGEST_SIZE = 24;
const STEP = 2;

/** The output's text size, which follows the phone's until the user chooses one. */
export function useTextSize() {
  const { fontScale } = useWindowDimensions();
  const records = useRecords(textSizeRecords);
  const toast = useToast();
  const chosen = useStored(textSizeRecords, (sizes) => sizes[SETTINGS_ID]);
  const size = chosen ?? Math.min(LARGEST_SIZE, STEP * Math.round((USUAL_SIZE * fontScale) / STEP));
  const changeTo = (next: number) => ({
    disabled: next < SMALLEST_SIZE || next > LARGEST_SIZE,
    onPress: () => void records.put(SETTINGS_ID, next).catch(toast.failure),
  });
  return { size, larger: changeTo(size + STEP), smaller: changeTo(size - STEP) };
}

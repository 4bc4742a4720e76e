import { useWindowDimensions } from 'react-native';

import { TEXT_SIZE_ID, textSizeRecords } from '../../storage/terminal';
import { useRecords, useStored } from '../app/useRecords';
import { useToast } from '../app/useToast';

const USUAL_SIZE = 12;
const LARGEST_SIZE = 20;
export const textSizes = [8, 10, USUAL_SIZE, 14, 16, LARGEST_SIZE];

/** The output's text size, which follows the phone's until the user chooses one. */
export function useTextSize() {
  const { fontScale } = useWindowDimensions();
  const records = useRecords(textSizeRecords);
  const toast = useToast();
  const chosen = useStored(textSizeRecords, (sizes) => sizes[TEXT_SIZE_ID]);
  return {
    size: chosen ?? textSizes.find((size) => size >= USUAL_SIZE * fontScale) ?? LARGEST_SIZE,
    choose: (size: number) => void records.put(TEXT_SIZE_ID, size).catch(toast.failure),
  };
}

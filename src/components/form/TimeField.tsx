import { formatTimeOfDay, type TimeOfDay } from '../../utils/timeOfDay';
import { useDialog } from '../DialogHost';
import { PickerField, type PickerFieldProps } from './PickerField';
import { TimeDialog } from './TimeDialog';

interface Props extends Pick<PickerFieldProps, 'label' | 'hint' | 'error'> {
  value: TimeOfDay;
  onChange: (time: TimeOfDay) => void;
}

export function TimeField({ value, onChange, ...field }: Props) {
  const dialog = useDialog();
  const open = () => dialog.open(<TimeDialog title={field.label} initial={value} onPick={onChange} />);
  return <PickerField {...field} text={formatTimeOfDay(value)} icon="clock-outline" onPress={open} />;
}

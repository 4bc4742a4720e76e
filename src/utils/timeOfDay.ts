/** A reading of a 24-hour clock, on no day and in no zone. */
export interface TimeOfDay {
  hour: number;
  minute: number;
}

export const twoDigits = (value: number) => String(value).padStart(2, '0');

/** `03:05` */
export const formatTimeOfDay = ({ hour, minute }: TimeOfDay) => `${twoDigits(hour)}:${twoDigits(minute)}`;

import dayjs from 'dayjs';

/** Matches a visit's `date`: local time with its UTC offset. */
export const VISIT_DATE_PATTERN =
  /^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}[+-]\d{2}:\d{2}$/;

/** Formats `instant` in the device's current time zone. */
export function toVisitDate(instant: Date): string {
  return dayjs(instant).format('YYYY-MM-DDTHH:mm:ssZ');
}

const LOCAL_TIME_LENGTH = 'YYYY-MM-DDTHH:mm:ss'.length;

/** `visitDate` without its UTC offset. */
export function getVisitLocalTime(visitDate: string): string {
  return visitDate.slice(0, LOCAL_TIME_LENGTH);
}

/** The local date of a visit, `YYYY-MM-DD`, wherever the device is now. */
export function getVisitDay(visitDate: string): string {
  return visitDate.slice(0, 10);
}

/** The local month of a visit, `YYYY-MM`. */
export function getVisitMonth(visitDate: string): string {
  return visitDate.slice(0, 7);
}

export function isFutureVisitDate(visitDate: string, now: Date): boolean {
  return Date.parse(visitDate) > now.getTime();
}

/** The instant at which the device's clock reads the visit's local time, for a date picker. */
export function toPickerDate(visitDate: string): Date {
  return dayjs(getVisitLocalTime(visitDate)).toDate();
}

/** Sets a visit to the local time of `pickerDate`. A visit from another time zone keeps its offset. */
export function applyPickerDate(visitDate: string, pickerDate: Date): string {
  const pickedDate = toVisitDate(dayjs(pickerDate).second(0).toDate());
  const isInDeviceZone = toVisitDate(new Date(visitDate)) === visitDate;
  return isInDeviceZone
    ? pickedDate
    : getVisitLocalTime(pickedDate) + visitDate.slice(LOCAL_TIME_LENGTH);
}

/** The `date` of a visit of which only the local `day` is known: noon, or `now` if that is earlier. */
export function toMiddayVisitDate(day: string, now: Date): string {
  const noon = dayjs(`${day}T12:00:00`).toDate();
  return toVisitDate(noon < now ? noon : now);
}

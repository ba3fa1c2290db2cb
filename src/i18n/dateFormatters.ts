import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';
import { getVisitLocalTime, getVisitMonth } from '../domain/visitDate';
import { i18n } from './i18n';

dayjs.extend(utc);

const DAY_FORMAT = 'YYYY-MM-DD';
const MONTH_FORMAT = 'YYYY-MM';

/** Reads the wall-clock part of `date`. UTC mode keeps the device's zone and its DST gaps out of it. */
function parseLocalPart(date: string): Dayjs {
  return dayjs.utc(getVisitLocalTime(date));
}

/** Each `date` is a visit date or a prefix of one, such as `2026-12-19` or `2026-12`. */
export function createDateFormatters(
  getNow: () => Date,
  uses24HourClock: boolean,
) {
  function formatWithOptionalYear(date: string, format: string): string {
    const localDate = parseLocalPart(date);
    const isCurrentYear = localDate.year() === getNow().getFullYear();
    return localDate.format(isCurrentYear ? format : `${format} YYYY`);
  }

  function findRelativeDay(date: string): string | null {
    const today = dayjs(getNow());
    if (date.startsWith(today.format(DAY_FORMAT))) {
      return i18n.t('common.today');
    }
    if (date.startsWith(today.subtract(1, 'day').format(DAY_FORMAT))) {
      return i18n.t('common.yesterday');
    }
    return null;
  }

  /** "Sat 19 December", with the year if it is not the current one. */
  const formatLongDate = (date: string) =>
    formatWithOptionalYear(date, 'ddd D MMMM');

  /** "Today", "Yesterday" or "12 Nov", with the year if it is not the current one. */
  const formatShortDate = (date: string) =>
    findRelativeDay(date) ?? formatWithOptionalYear(date, 'D MMM');

  /** "19:40" or "7:40 pm". */
  const formatTime = (date: string) =>
    parseLocalPart(date).format(uses24HourClock ? 'HH:mm' : 'h:mm a');

  /** "Today, 19:40" or "Sat 19 Dec, 19:40". */
  const formatDateTime = (date: string): string =>
    i18n.t('common.dayAndTime', {
      day: findRelativeDay(date) ?? formatWithOptionalYear(date, 'ddd D MMM'),
      time: formatTime(date),
    });

  /** "December 2026". */
  const formatMonthHeading = (date: string) =>
    parseLocalPart(date).format('MMMM YYYY');

  /** "October". */
  const formatMonthName = (date: string) => parseLocalPart(date).format('MMMM');

  /** "October", with the year if the month is a year or more ago. */
  const formatMonth = (date: string) =>
    getVisitMonth(date) >
    dayjs(getNow()).subtract(1, 'year').format(MONTH_FORMAT)
      ? formatMonthName(date)
      : formatMonthHeading(date);

  /** "Oct". */
  const formatShortMonthName = (date: string) =>
    parseLocalPart(date).format('MMM');

  return {
    formatLongDate,
    formatShortDate,
    formatTime,
    formatDateTime,
    formatMonthHeading,
    formatMonth,
    formatMonthName,
    formatShortMonthName,
  };
}

import dayjs from 'dayjs';

export const MS_PER_DAY = 24 * 60 * 60 * 1000;
export const DAYS_PER_WEEK = 7;

export const MONTHS_PER_YEAR = 12;

/** The all-time calendar spans at least this many months, so that it fills its card. */
const MIN_MONTH_COUNT = 6;

export interface CalendarDay {
  /** `YYYY-MM-DD`. */
  day: string;
  dayOfMonth: number;
  /** The first week of the month is 0. */
  weekIndex: number;
  /** Monday is 0. */
  weekdayIndex: number;
}

const padNumber = (value: number, length: number) =>
  String(value).padStart(length, '0');

/** The number of months from January of year 0 to `month`, which is `YYYY-MM`. */
function toMonthIndex(month: string): number {
  return (
    Number(month.slice(0, 4)) * MONTHS_PER_YEAR + Number(month.slice(5)) - 1
  );
}

function listMonths(firstIndex: number, monthCount: number): string[] {
  return Array.from({ length: monthCount }, (_, offset) => {
    const index = firstIndex + offset;
    const year = Math.floor(index / MONTHS_PER_YEAR);
    return `${padNumber(year, 4)}-${padNumber((index % MONTHS_PER_YEAR) + 1, 2)}`;
  });
}

/** `YYYY-01` to `YYYY-12`. */
export function listYearMonths(year: number): string[] {
  return listMonths(year * MONTHS_PER_YEAR, MONTHS_PER_YEAR);
}

/** Every month from the earliest to the latest of `visitMonths` and `currentMonth`. */
export function listAllTimeMonths(
  visitMonths: readonly string[],
  currentMonth: string,
): string[] {
  const indexes = [...visitMonths, currentMonth].map(toMonthIndex);
  const lastIndex = Math.max(...indexes);
  const firstIndex = Math.min(...indexes, lastIndex - MIN_MONTH_COUNT + 1);
  return listMonths(firstIndex, lastIndex - firstIndex + 1);
}

function getMonthShape(month: string) {
  const firstDay = dayjs(`${month}-01T12:00`);
  return {
    dayCount: firstDay.daysInMonth(),
    // dayjs counts weekdays from Sunday.
    firstWeekdayIndex: (firstDay.day() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK,
  };
}

/** The number of Monday-to-Sunday weeks that `month` touches. */
export function countWeeks(month: string): number {
  const { dayCount, firstWeekdayIndex } = getMonthShape(month);
  return Math.ceil((firstWeekdayIndex + dayCount) / DAYS_PER_WEEK);
}

export function listMonthDays(month: string): CalendarDay[] {
  const { dayCount, firstWeekdayIndex } = getMonthShape(month);
  return Array.from({ length: dayCount }, (_, index) => ({
    day: `${month}-${padNumber(index + 1, 2)}`,
    dayOfMonth: index + 1,
    weekIndex: Math.floor((firstWeekdayIndex + index) / DAYS_PER_WEEK),
    weekdayIndex: (firstWeekdayIndex + index) % DAYS_PER_WEEK,
  }));
}

export type GridPosition = Pick<CalendarDay, 'weekIndex' | 'weekdayIndex'>;

/** The one of `days` closest to `position`, whose indexes can be fractional. */
export function findNearestDay(
  days: readonly CalendarDay[],
  position: GridPosition,
): CalendarDay | undefined {
  const getDistance = (day: CalendarDay) =>
    Math.hypot(
      day.weekIndex - position.weekIndex,
      day.weekdayIndex - position.weekdayIndex,
    );
  return [...days].sort(
    (first, second) => getDistance(first) - getDistance(second),
  )[0];
}

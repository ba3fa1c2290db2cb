import { applyPickerDate, toPickerDate, toVisitDate } from './visitDate';

/** No time zone has this offset, so it differs from the test machine's. */
const FOREIGN_DATE = '2026-12-31T23:30:45+13:15';

it('shows the picker the local time of a visit from another zone', () => {
  expect(toPickerDate(FOREIGN_DATE)).toEqual(
    new Date(2026, 11, 31, 23, 30, 45),
  );
});

it('keeps the offset of a visit from another zone when its time changes', () => {
  expect(applyPickerDate(FOREIGN_DATE, new Date(2026, 11, 30, 20, 0, 45))).toBe(
    '2026-12-30T20:00:00+13:15',
  );
});

it('uses the device’s offset on the picked day for a local visit', () => {
  const winterDate = toVisitDate(new Date(2026, 11, 31, 23, 30));
  const summerEvening = new Date(2026, 6, 1, 20, 0);

  expect(applyPickerDate(winterDate, summerEvening)).toBe(
    toVisitDate(summerEvening),
  );
});

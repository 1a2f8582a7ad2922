import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';

/** A calendar date as `YYYY-MM-DD`, without a time zone. String order is chronological order. */
export type LocalDate = string;

/** 0 is Sunday, as in `Date.prototype.getDay`. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

/** The calendar date of an instant in the device's current time zone. */
export function getLocalDate(instant: Date | number): LocalDate {
  return formatISO(instant, { representation: 'date' });
}

/** Local midnight at the start of `date`. */
export function parseLocalDate(date: LocalDate): Date {
  return parseISO(date);
}

export function addDaysToDate(date: LocalDate, dayCount: number): LocalDate {
  return getLocalDate(addDays(parseLocalDate(date), dayCount));
}

export function addMonthsToDate(date: LocalDate, monthCount: number): LocalDate {
  return getLocalDate(addMonths(parseLocalDate(date), monthCount));
}

/** Negative if `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(parseLocalDate(endDate), parseLocalDate(startDate));
}

export function isSameYear(firstDate: LocalDate, secondDate: LocalDate): boolean {
  return parseLocalDate(firstDate).getFullYear() === parseLocalDate(secondDate).getFullYear();
}

export function getWeekday(date: LocalDate): Weekday {
  return parseLocalDate(date).getDay() as Weekday;
}

/** The seven weekdays in display order. */
export function listWeekdays(firstWeekday: Weekday): Weekday[] {
  return Array.from({ length: 7 }, (_, offset) => ((firstWeekday + offset) % 7) as Weekday);
}

export function getWeekStart(date: LocalDate, firstWeekday: Weekday): LocalDate {
  return getLocalDate(startOfWeek(parseLocalDate(date), { weekStartsOn: firstWeekday }));
}

function listWeekDates(weekStart: LocalDate): LocalDate[] {
  return Array.from({ length: 7 }, (_, offset) => addDaysToDate(weekStart, offset));
}

export function getMonthStart(date: LocalDate): LocalDate {
  return getLocalDate(startOfMonth(parseLocalDate(date)));
}

export function getMonthEnd(date: LocalDate): LocalDate {
  return getLocalDate(endOfMonth(parseLocalDate(date)));
}

/** The rows of a month grid. Cells outside the month are null. */
export function listMonthWeeks(
  monthStart: LocalDate,
  firstWeekday: Weekday,
): (LocalDate | null)[][] {
  const nextMonthStart = addMonthsToDate(monthStart, 1);
  const weeks: (LocalDate | null)[][] = [];
  let weekStart = getWeekStart(monthStart, firstWeekday);
  while (weekStart < nextMonthStart) {
    weeks.push(
      listWeekDates(weekStart).map((date) =>
        date >= monthStart && date < nextMonthStart ? date : null,
      ),
    );
    weekStart = addDaysToDate(weekStart, 7);
  }
  return weeks;
}

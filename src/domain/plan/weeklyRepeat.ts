import { addDaysToDate, getWeekday, type LocalDate, type Weekday } from './localDate';
import { isInRange, type NumberRange } from '../units/numbers';

export const repeatWeekCountRange: NumberRange = { min: 1, max: 52 };

export interface WeeklyRepeat {
  weekdays: Weekday[];
  weekCount: number;
}

/**
 * The dates after `startDate` on which its entry repeats. The weeks are counted from `startDate`
 * itself, so the result does not depend on the first weekday of the calendar.
 */
export function listRepeatDates(
  startDate: LocalDate,
  { weekdays, weekCount }: WeeklyRepeat,
): LocalDate[] {
  if (!isInRange(weekCount, repeatWeekCountRange)) {
    const { min, max } = repeatWeekCountRange;
    throw new RangeError(`weekCount ${weekCount} is out of range ${min}..${max}`);
  }
  const laterDates = Array.from({ length: weekCount * 7 - 1 }, (_, index) =>
    addDaysToDate(startDate, index + 1),
  );
  return laterDates.filter((date) => weekdays.includes(getWeekday(date)));
}

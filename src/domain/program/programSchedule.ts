import type { Enrollment } from './enrollment';
import { workoutsPerWeek } from './program';
import {
  addDaysToDate,
  getLocalDate,
  getWeekday,
  type LocalDate,
  type Weekday,
} from '../plan/localDate';

export interface ProgramSchedule extends Pick<Enrollment, 'weekdays' | 'slot'> {
  startDate: LocalDate;
}

/** Every second day from today, in the current slot, so that the first workout can start at once. */
export function getDefaultSchedule(nowMs: number): ProgramSchedule {
  const today = getLocalDate(nowMs);
  return {
    startDate: today,
    weekdays: [0, 2, 4]
      .map((dayOffset) => getWeekday(addDaysToDate(today, dayOffset)))
      .sort((first, second) => first - second),
    slot: new Date(nowMs).getHours() < 12 ? 'morning' : 'afternoon',
  };
}

/** Gives each of `items`, in order, the next training date that is not in `excludedDates`. */
export function assignTrainingDates<Item>(
  items: readonly Item[],
  schedule: Pick<ProgramSchedule, 'startDate' | 'weekdays'>,
  excludedDates: readonly LocalDate[] = [],
): { item: Item; date: LocalDate }[] {
  const { startDate, weekdays } = schedule;
  if (weekdays.length === 0) throw new RangeError('weekdays must not be empty');
  let date = addDaysToDate(startDate, -1);
  return items.map((item) => {
    do {
      date = addDaysToDate(date, 1);
    } while (!weekdays.includes(getWeekday(date)) || excludedDates.includes(date));
    return { item, date };
  });
}

/** True for as many days as a program week has workouts, with a rest day after each. */
export function areRecommendedWeekdays(weekdays: readonly Weekday[]): boolean {
  const hasConsecutiveDays = weekdays.some((first) =>
    weekdays.some((second) => second === (first + 1) % 7),
  );
  return weekdays.length === workoutsPerWeek && !hasConsecutiveDays;
}

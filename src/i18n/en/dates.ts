export const dates = {
  today: 'Today',
  tomorrow: 'Tomorrow',
  yesterday: 'Yesterday',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  /** date-fns format patterns. */
  patterns: {
    year: 'y',
    month: 'MMMM',
    monthYear: 'MMMM y',
    monthDay: 'MMMM d',
    shortMonthDay: 'MMM d',
    shortMonthDayYear: 'MMM d, y',
    numericMonthDay: 'M/d',
    day: 'd',
    weekday: 'EEEE',
    shortWeekday: 'EEE',
    narrowWeekday: 'EEEEE',
    weekdayMonthDay: 'EEEE, MMMM d',
    shortWeekdayMonthDay: 'EEE, MMM d',
    time: 'h:mm a',
  },
};

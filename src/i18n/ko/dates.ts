import type { dates as english } from '../en/dates';

export const dates: typeof english = {
  today: '오늘',
  tomorrow: '내일',
  yesterday: '어제',
  previousMonth: '이전 달',
  nextMonth: '다음 달',
  patterns: {
    year: 'y년',
    month: 'M월',
    shortMonth: 'M월',
    monthYear: 'y년 M월',
    monthDay: 'M월 d일',
    shortMonthDay: 'M월 d일',
    shortMonthDayYear: 'y년 M월 d일',
    numericMonthDay: 'M/d',
    day: 'd',
    weekday: 'EEEE',
    shortWeekday: 'EEE',
    narrowWeekday: 'EEEEE',
    weekdayMonthDay: 'M월 d일 EEEE',
    shortWeekdayMonthDay: 'M월 d일 (EEE)',
    time: 'a h:mm',
  },
};

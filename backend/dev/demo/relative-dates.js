import dayjs from 'dayjs';

export const getTimeHoursAgo = (hourCount) => dayjs().subtract(hourCount, 'hour').toDate();

export const getTimeDaysAgo = (dayCount) => getTimeHoursAgo(dayCount * 24);

/** The first day of the month that is `monthOffset` months from now, as `YYYY-MM-DD`. */
export const getMonthStart = (monthOffset) =>
  dayjs().add(monthOffset, 'month').format('YYYY-MM-01');

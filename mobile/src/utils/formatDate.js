import dayjs from 'dayjs';

const RECENT_MONTH_COUNT = 6;
const DAY_NAME_BY_OFFSET = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** `Feb 1`, with the year when it is not the current one. */
export const formatDate = (date) =>
  dayjs(date).format(dayjs().isSame(date, 'year') ? 'MMM D' : 'MMM D, YYYY');

export const formatTime = (date) => dayjs(date).format('h:mm A');

export const formatMonth = (date) => dayjs(date).format('MMM YYYY');

/** The API's format for a calendar date. */
export const formatIsoDate = (date) => dayjs(date).format('YYYY-MM-DD');

/** `Today`, `Yesterday`, `Tomorrow` or the date. */
export function formatRelativeDay(date) {
  const dayOffset = dayjs(date).startOf('day').diff(dayjs().startOf('day'), 'day');
  return DAY_NAME_BY_OFFSET[dayOffset] ?? formatDate(date);
}

/** A past moment, briefly: the time for today, otherwise the date, without a recent one's year. */
export function formatTimeOrDate(date) {
  if (dayjs().isSame(date, 'day')) {
    return formatTime(date);
  }
  const isRecent = dayjs().diff(date, 'month') < RECENT_MONTH_COUNT;
  return isRecent ? dayjs(date).format('MMM D') : formatDate(date);
}

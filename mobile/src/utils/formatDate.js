import dayjs from 'dayjs';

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

/** The time for today, otherwise the date. */
export const formatTimeOrDate = (date) =>
  dayjs().isSame(date, 'day') ? formatTime(date) : formatDate(date);

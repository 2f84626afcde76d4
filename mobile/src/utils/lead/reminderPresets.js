import dayjs from 'dayjs';

const MORNING_HOUR = 9;
const AFTERNOON_HOUR = 16;

/** @returns {{ label: string, timeLabel: string, date: Date }[]} Earliest first. */
export function buildReminderPresets(now) {
  const inOneHour = dayjs(now).add(1, 'hour').startOf('minute');
  const getLaterTime = (dayCount, hour) =>
    dayjs(now).add(dayCount, 'day').hour(hour).startOf('hour');
  const laterPresets = [
    { label: 'This afternoon', time: getLaterTime(0, AFTERNOON_HOUR) },
    { label: 'Tomorrow morning', time: getLaterTime(1, MORNING_HOUR) },
    { label: 'In 3 days', time: getLaterTime(3, MORNING_HOUR) },
    { label: 'In a week', time: getLaterTime(7, MORNING_HOUR) },
  ].filter(({ time }) => time.isAfter(inOneHour));

  return [{ label: 'In an hour', time: inOneHour }, ...laterPresets].map(({ label, time }) => ({
    label,
    timeLabel: time.format(time.isSame(now, 'day') ? 'h:mm A' : 'MMM D, h:mm A'),
    date: time.toDate(),
  }));
}

import dayjs from 'dayjs';

const MIN_STATS_DATE = '2000-01-01';

/** Returns the options of InvalidFieldException, or undefined for a valid date. */
export function findStatsDateError(statsAsOf) {
  const currentDate = dayjs().format('YYYY-MM-DD');
  if (statsAsOf >= MIN_STATS_DATE && statsAsOf <= currentDate) {
    return undefined;
  }
  return {
    field: 'statsAsOf',
    message: `statsAsOf=${statsAsOf} is not between ${MIN_STATS_DATE} and ${currentDate}`,
    reason:
      statsAsOf > currentDate ? 'This date is in the future.' : 'Check the year of this date.',
  };
}

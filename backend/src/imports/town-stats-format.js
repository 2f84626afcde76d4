import dayjs from 'dayjs';
import { parseAddressLine } from '../addresses/parse-address-line';
import { AREA_BY_TOWN_ID } from '../addresses/postal-areas';
import { resolveArea } from '../addresses/resolve-address';
import {
  parseDate,
  parseDollarAmount,
  parseLargeNumber,
  parsePercentage,
  parseText,
} from './csv/cell-parsers';
import { UpdateTownStatsDto } from './dto/staff-town.dto';
import { findStatsDateError } from './stats-date-rule';

const { format: formatNumber } = new Intl.NumberFormat('en-US', { maximumFractionDigits: 2 });
const { format: formatDollars } = new Intl.NumberFormat('en-US', {
  style: 'currency',
  currency: 'USD',
  trailingZeroDisplay: 'stripIfInteger',
});

function parseTownId(text) {
  const address = parseAddressLine(text);
  if (address.street || !address.town) {
    return { reason: 'We don’t know this town. Check its spelling.' };
  }
  const { area, error } = resolveArea(address);
  return error ? { reason: error.reason } : { value: area.town.id };
}

/** @type {import('./csv/read-records').CsvFormat} */
export const TOWN_STATS_FORMAT = {
  columns: [
    { field: 'townId', names: ['Town', 'Town name', 'City', 'Name'], parseCell: parseTownId },
    {
      field: 'listingCount',
      names: ['Listings', 'Active listings', 'Number of listings'],
      parseCell: parseLargeNumber,
    },
    {
      field: 'avgDailyRate',
      names: ['Average daily rate', 'ADR', 'Daily rate', 'Nightly rate'],
      parseCell: parseDollarAmount,
    },
    {
      field: 'occupancyPct',
      names: ['Occupancy', 'Occupancy rate', 'Occupancy percent'],
      parseCell: parsePercentage,
    },
    { field: 'statsSource', names: ['Source', 'Data source'], parseCell: parseText },
    { field: 'statsAsOf', names: ['As of', 'As of date', 'Date'], parseCell: parseDate },
  ],
  dtoClass: UpdateTownStatsDto,
  buildRecord(values) {
    const error = findStatsDateError(values.statsAsOf);
    return error ? { error } : { record: values };
  },
  keyField: 'townId',
  getKey: (stats) => stats.townId,
  describeRecord: (stats) => ({
    title: AREA_BY_TOWN_ID.get(stats.townId).town.name,
    detail: [
      `${formatNumber(stats.listingCount)} ${stats.listingCount === 1 ? 'listing' : 'listings'}`,
      `${formatDollars(stats.avgDailyRate)} a night`,
      `${formatNumber(stats.occupancyPct)}% occupancy`,
      `${stats.statsSource}, ${dayjs(stats.statsAsOf).format('MMM D, YYYY')}`,
    ].join(' · '),
  }),
};

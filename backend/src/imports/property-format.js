import { parseAddressLine } from '../addresses/parse-address-line';
import { AREA_BY_TOWN_ID } from '../addresses/postal-areas';
import { MAX_ADDRESS_LENGTH } from '../addresses/dto/address.dto';
import { County, PropertyTier } from '../common/enums';
import { buildUnclaimedProperty } from './build-unclaimed-property';
import { parseEnumValue, parseNumber, parseText, parseUrl } from './csv/cell-parsers';
import { CreateUnclaimedPropertyDto } from './dto/staff-property.dto';

// Each `field` is also a key in the result of parseAddressLine.
const ADDRESS_COMPONENT_COLUMNS = [
  { field: 'town', names: ['Town', 'City'], separator: ', ' },
  { field: 'stateCode', names: ['State'], separator: ', ' },
  { field: 'zip', names: ['ZIP', 'ZIP code', 'Postal code'], separator: ' ', parseCell: parseZip },
].map((column) => ({ parseCell: parseText, isOptional: true, ...column }));

function parseZip(text) {
  const { zip, street } = parseAddressLine(text);
  return zip && !street ? { value: zip } : { reason: 'Enter a five-digit ZIP code.' };
}

const parseCounty = (text) => parseEnumValue(text.replace(/ county$/i, ''), County);
const parseTier = (text) => parseEnumValue(text, PropertyTier);
const parseBedroomCount = (text) => (/^studio$/i.test(text) ? { value: 0 } : parseNumber(text));

/** Appends the town, state and ZIP cells that the address cell does not already contain. */
function buildRecord(values) {
  const columns = ADDRESS_COMPONENT_COLUMNS.filter(({ field }) => values[field]);
  const address = columns.length > 0 ? parseAddressLine(values.addressLine) : {};
  const conflictingColumn = columns.find(
    ({ field }) => address[field] && address[field] !== parseAddressLine(values[field])[field],
  );
  if (conflictingColumn) {
    return { error: { field: conflictingColumn.field, reason: 'This doesn’t match the address.' } };
  }

  const suffixes = columns
    .filter(({ field }) => !address[field])
    .map(({ field, separator }) => separator + values[field]);
  const addressLine = values.addressLine + suffixes.join('');
  if (addressLine.length > MAX_ADDRESS_LENGTH) {
    const reason = `With its town and ZIP code, this is longer than ${MAX_ADDRESS_LENGTH} characters.`;
    return { error: { field: 'addressLine', reason } };
  }
  return buildUnclaimedProperty({ ...values, addressLine });
}

/** @type {import('./csv/read-records').CsvFormat} */
export const PROPERTY_FORMAT = {
  columns: [
    {
      field: 'title',
      names: ['Title', 'Name', 'Property name', 'Listing title'],
      parseCell: parseText,
    },
    {
      field: 'addressLine',
      names: ['Address', 'Street address', 'Street', 'Full address'],
      parseCell: parseText,
    },
    { field: 'bedrooms', names: ['Bedrooms', 'BR'], parseCell: parseBedroomCount },
    { field: 'baths', names: ['Baths', 'Bathrooms', 'BA'], parseCell: parseNumber },
    {
      field: 'sleeps',
      names: ['Sleeps', 'Guests', 'Max guests', 'Accommodates'],
      parseCell: parseNumber,
    },
    { field: 'tier', names: ['Tier'], parseCell: parseTier, isOptional: true },
    {
      field: 'listingUrl',
      names: ['Listing link', 'Link', 'URL'],
      parseCell: parseUrl,
      isOptional: true,
    },
    { field: 'county', names: ['County'], parseCell: parseCounty, isOptional: true },
    ...ADDRESS_COMPONENT_COLUMNS,
  ],
  dtoClass: CreateUnclaimedPropertyDto,
  buildRecord,
  keyField: 'addressLine',
  getKey: (property) => property.addressKey,
  describeRecord: (property) => ({
    title: property.title,
    detail: [
      property.addressLine,
      `${AREA_BY_TOWN_ID.get(property.townId).town.name}, ${property.county} County`,
      `${property.bedrooms} bed`,
      `${property.baths} bath`,
      `sleeps ${property.sleeps}`,
      property.tier,
      property.listingUrl,
    ]
      .filter(Boolean)
      .join(' · '),
  }),
};

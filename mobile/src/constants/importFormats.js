/** Each value is a path segment under `/staff/imports`. */
export const ImportType = { TOWN_STATS: 'town-stats', PROPERTIES: 'properties' };

export const CSV_LIMIT_MB = 10;
export const CSV_LIMIT_ROW_COUNT = 50_000;

export const IMPORT_FORMATS = {
  [ImportType.TOWN_STATS]: {
    title: 'Import statistics',
    description: 'One row for each town. Towns that aren’t in the file keep their figures.',
    nouns: ['town', 'towns'],
    requiredColumns: [
      { heading: 'Town', example: 'Lake Harmony' },
      { heading: 'Listings', example: '1,204' },
      { heading: 'Average daily rate', example: '$438' },
      { heading: 'Occupancy', example: '47%' },
      { heading: 'Source', example: 'County permit list' },
      { heading: 'As of', example: '12/31/2026 or 2026-12-31' },
    ],
  },
  [ImportType.PROPERTIES]: {
    title: 'Import properties',
    description: 'One row for each property. Addresses that the team already added are skipped.',
    nouns: ['property', 'properties'],
    requiredColumns: [
      { heading: 'Title', example: 'Lakeside A-frame' },
      { heading: 'Address', example: '12 Birch Ln, Milford, PA 18337' },
      { heading: 'Bedrooms', example: '3 or Studio' },
      { heading: 'Baths', example: '2.5' },
      { heading: 'Sleeps', example: '8' },
    ],
    optionalColumns: [
      { heading: 'County', example: 'Pike, if the ZIP code crosses a county line' },
      { heading: 'Town, State, ZIP', example: 'If Address has only the street' },
      { heading: 'Tier', example: 'Standard, Premium or Luxury' },
      { heading: 'Listing link', example: 'airbnb.com/rooms/123' },
    ],
  },
};

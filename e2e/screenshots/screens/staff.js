import { fillField, openPath, pressButton, selectOption, uploadCsv, waitForText } from './steps';

const COHOST = '/staff/cohosts/{Laurel Ridge Hosts}';
const REPORTED_MESSAGES = '/staff/reports/{conversation report}/messages';
const IMPORT = '/staff/imports/town-stats';
const CSV_LINES = [
  'Town,Listings,Average daily rate,Occupancy,Source,As of',
  'Lake Harmony,612,$438,47%,County permit list,2025-12-31',
];

export const STAFF_SCREENS = {
  profiles: { path: '/staff', list: '/staff/profiles' },
  'profiles-reject': { path: '/staff', steps: [pressButton('Reject')] },
  claims: { path: '/staff', steps: [selectOption('Claims')], list: '/staff/claims' },
  reviews: { path: '/staff', steps: [selectOption('Reviews')], list: '/staff/reviews' },
  reports: { path: '/staff', steps: [selectOption('Reports')], list: '/staff/reports' },
  'reported-conversation': { path: REPORTED_MESSAGES, list: REPORTED_MESSAGES },
  tools: { path: '/staff/tools' },
  cohosts: { path: '/staff/cohosts', list: '/staff/cohosts' },
  cohost: { path: COHOST, request: COHOST },
  towns: { path: '/staff/towns', list: '/staff/towns' },
  town: { path: '/staff/towns/lake-harmony', request: '/staff/towns' },
  properties: { path: '/staff/properties' },
  'properties-results': {
    path: '/staff/properties',
    steps: [fillField('Street, town or ZIP code', 'Rd')],
    list: '/unclaimed-properties',
  },
  'property-new': { path: '/staff/properties/new' },
  import: { path: IMPORT },
  'import-preview': { path: IMPORT, steps: [uploadCsv(CSV_LINES)] },
  'import-errors': { path: IMPORT, steps: [uploadCsv([...CSV_LINES, 'Scranton,many,,,,'])] },
  decisions: {
    path: '/staff',
    steps: [
      selectOption('Reviews'),
      pressButton('Approve'),
      waitForText('Reviews 3'),
      openPath('/staff/decisions'),
    ],
    list: '/staff/decisions',
  },
};

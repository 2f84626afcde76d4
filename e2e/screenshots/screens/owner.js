import { fillField, pressButton, selectOption, waitForRole } from './steps';

const COHOST = '/cohosts/{Blue Mountain Stays}';
const PROPERTY = '/properties/{Lakeside A-frame}';
const DRAFT = '/properties/{Snowdrift Chalet}';
const PRIVATE_PROPERTY = '/properties/{Hemlock Lodge}';
const CONVERSATION = '/conversations/{Lakeside A-frame with Laurel Ridge Hosts}';
const PRIVATE_CONVERSATION = '/conversations/{Hemlock Lodge with Laurel Ridge Hosts}';
const BRIEF_WITH_PHONE =
  'We live two hours away and need a hand, so call 570-555-0142 any evening after six or on weekends.';
const searchAddress = fillField('Search by address', 'Rd');

export const OWNER_SCREENS = {
  properties: { path: '/properties', list: '/properties' },
  'properties-menu': { path: '/properties', steps: [pressButton('Add a property')] },
  property: { path: PROPERTY, request: PROPERTY },
  'property-private': { login: 'private-owner', path: PRIVATE_PROPERTY },
  'property-new': { path: '/property-editor' },
  'property-edit': { path: '/property-editor/{Lakeside A-frame}', request: PROPERTY },
  'property-refused': {
    path: '/property-editor/{Lakeside A-frame}',
    steps: [fillField('Brief', BRIEF_WITH_PHONE), pressButton('Save'), waitForRole('alert')],
  },
  photos: { path: `${PROPERTY}/photos`, request: PROPERTY },
  privacy: {
    login: 'private-owner',
    path: `${PRIVATE_PROPERTY}/privacy`,
    request: PRIVATE_PROPERTY,
  },
  'privacy-hide': {
    login: 'private-owner',
    path: `${PRIVATE_PROPERTY}/privacy`,
    steps: [pressButton('Add a co-host to hide from')],
  },
  publish: { path: `${DRAFT}/publish`, request: DRAFT },
  claim: { path: '/claim' },
  'claim-results': { path: '/claim', steps: [searchAddress], list: '/unclaimed-properties' },
  'claim-form': { path: '/claim', steps: [searchAddress, pressButton('Claim Falls Road')] },
  pitches: { path: `${PROPERTY}/pitches`, list: `${PROPERTY}/pitches` },
  'pitches-compare': { path: `${PROPERTY}/pitches`, steps: [selectOption('Compare')] },
  'pitches-accept': { path: `${PROPERTY}/pitches`, steps: [pressButton('Accept')] },
  'quote-request': { path: `${COHOST}/quote`, list: '/properties' },
  'new-message': { path: `${COHOST}/message`, request: COHOST },
  inbox: { path: '/inbox', list: '/conversations' },
  conversation: { path: CONVERSATION, list: `${CONVERSATION}/messages` },
  'conversation-menu': { path: CONVERSATION, steps: [pressButton('More options')] },
  'conversation-private': {
    login: 'private-owner',
    path: PRIVATE_CONVERSATION,
    request: PRIVATE_CONVERSATION,
  },
  'conversation-reveal': {
    login: 'private-owner',
    path: PRIVATE_CONVERSATION,
    steps: [pressButton('Reveal property')],
  },
  review: { path: `${CONVERSATION}/review`, request: CONVERSATION },
};

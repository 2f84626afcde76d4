import { fillField, pressButton, selectOption } from './steps';

const COHOST = '/cohosts/{Laurel Ridge Hosts}';

export const VISITOR_SCREENS = {
  explore: { path: '/', list: '/cohosts' },
  'explore-filters': { path: '/', steps: [pressButton('Filters')] },
  'explore-location': { path: '/', steps: [pressButton('Where')] },
  'explore-owners': { path: '/', steps: [selectOption('seeking owners')] },
  towns: { path: '/towns', list: '/towns' },
  town: { path: '/towns/lake-harmony', request: '/towns/lake-harmony' },
  profile: { path: COHOST, request: COHOST },
  reviews: { path: `${COHOST}/reviews`, list: `${COHOST}/reviews` },
  account: { path: '/account' },
  'sign-in': { path: '/sign-in' },
  'sign-in-code': {
    path: '/sign-in',
    steps: [fillField('E-mail', 'jo@example.com'), pressButton('Send me a code')],
  },
  help: { path: '/help' },
  terms: { path: '/terms' },
  'privacy-policy': { path: '/privacy' },
  'not-found': { path: '/missing' },
};

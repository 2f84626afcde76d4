import { disconnectNetwork, fillField, openPath, pressButton, waitForText } from './steps';

export const ACCOUNT_SCREENS = {
  welcome: { login: 'new', path: '/' },
  menu: { path: '/account' },
  details: { path: '/account/details' },
  notifications: { path: '/account/notifications' },
  blocked: {
    login: 'private-owner',
    path: '/cohosts/{Twin Pines Care}',
    steps: [
      pressButton('More options'),
      pressButton('Block Twin Pines Care'),
      pressButton(/^Block$/),
      waitForText('Blocked'),
      openPath('/account/blocked'),
    ],
    list: '/blocks',
  },
  outbox: {
    path: '/conversations/{Lakeside A-frame with Laurel Ridge Hosts}',
    steps: [
      fillField('Message', 'See you on Tuesday.'),
      disconnectNetwork(),
      pressButton(/^Send$/),
      pressButton('1 waiting'),
    ],
  },
  'outbox-empty': { path: '/account/outbox' },
  delete: { path: '/account/delete' },
  report: { path: '/report/profile/{Summit View Rentals}' },
};

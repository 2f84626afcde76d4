import { fillField, pressButton, selectOption, waitForRole } from './steps';

const PITCH = '/pitches/new?propertyId={Creekside Cottage}';
const PROFILE = '/account/cohost-profile';
const CONVERSATION = '/conversations/{Boulder Bay Chalet with Laurel Ridge Hosts}';
const PITCH_WITH_PHONE = [
  'Hi Tom,',
  'We look after nine homes near Blakeslee, and would be glad to take on cleaning for yours.',
  'Our fee is 18% of booking revenue, and we can start right away.',
  'Call me at 570-555-0142 any evening after six or on weekends.',
].join('\n\n');
const showNextStep = pressButton('Continue');

export const COHOST_SCREENS = {
  'explore-owners': { path: '/', steps: [selectOption('seeking owners')], list: '/property-cards' },
  leads: { path: '/leads', list: '/leads' },
  'leads-locked': { login: 'pending-cohost', path: '/leads' },
  'leads-details': { path: '/leads', steps: [pressButton('Score and stage')] },
  'leads-reminder': { path: '/leads', steps: [pressButton('Reminder:')] },
  cards: { path: '/cards', list: '/property-cards' },
  card: { path: '/cards/{Creekside Cottage}', request: '/property-cards/{Creekside Cottage}' },
  'card-private': { path: '/cards/{Hemlock Lodge}' },
  'card-revealed': {
    path: '/cards/{Boulder Bay Chalet}/revealed',
    request: '/properties/{Boulder Bay Chalet}',
  },
  'pitch-1-lead': { path: '/pitches/new', list: '/leads' },
  'pitch-2-services': { path: PITCH, request: '/leads/{Creekside Cottage}' },
  'pitch-3-terms': { path: PITCH, steps: [showNextStep] },
  'pitch-4-text': { path: PITCH, steps: [showNextStep, showNextStep] },
  'pitch-refused': {
    path: PITCH,
    steps: [
      showNextStep,
      showNextStep,
      fillField('Your pitch', PITCH_WITH_PHONE),
      pressButton('Send pitch'),
      waitForRole('alert'),
    ],
  },
  inbox: { path: '/inbox', list: '/conversations' },
  conversation: { path: CONVERSATION },
  'conversation-quote': { path: '/conversations/{Slopeside Townhouse with Laurel Ridge Hosts}' },
  'conversation-won': { path: '/conversations/{Evergreen Hideaway with Laurel Ridge Hosts}' },
  profile: { path: PROFILE, request: '/me/cohost-profile' },
  'profile-introduction': { login: 'owner', path: PROFILE },
  'profile-pending': { login: 'pending-cohost', path: PROFILE },
  'profile-preview': { path: `${PROFILE}/preview`, request: '/me/cohost-profile' },
  'builder-1-business': { path: `${PROFILE}/edit/business`, request: '/me/cohost-profile' },
  'builder-2-towns': { path: `${PROFILE}/edit/towns` },
  'builder-3-work': { path: `${PROFILE}/edit/work` },
  'builder-4-specialties': { path: `${PROFILE}/edit/specialties` },
  'builder-5-insurance': { path: `${PROFILE}/edit/insurance` },
};

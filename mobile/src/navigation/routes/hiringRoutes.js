import { RouteName } from '../../constants/routeNames';
import { ClaimPropertyScreen } from '../../screens/ClaimPropertyScreen';
import { InquiryScreen } from '../../screens/InquiryScreen';
import { PitchesScreen } from '../../screens/PitchesScreen';
import { ReviewFormScreen } from '../../screens/ReviewFormScreen';

export const HIRING_ROUTES = [
  {
    name: RouteName.PITCHES,
    path: 'properties/:propertyId/pitches',
    title: 'Pitches',
    component: PitchesScreen,
  },
  {
    name: RouteName.CLAIM_PROPERTY,
    path: 'claim',
    title: 'Claim a property',
    component: ClaimPropertyScreen,
  },
  {
    name: RouteName.REQUEST_QUOTE,
    path: 'cohosts/:cohostId/quote',
    title: 'Request a quote',
    component: InquiryScreen,
  },
  {
    name: RouteName.MESSAGE_COHOST,
    path: 'cohosts/:cohostId/message',
    title: 'New message',
    component: InquiryScreen,
  },
  {
    name: RouteName.REVIEW_FORM,
    path: 'conversations/:conversationId/review',
    title: 'Your review',
    component: ReviewFormScreen,
    isModal: true,
  },
];

import { RouteName } from '../../constants/routeNames';
import { Role } from '../../generated/api-enums';
import { ConversationScreen } from '../../screens/ConversationScreen';
import { InboxScreen } from '../../screens/InboxScreen';
import { RevealedPropertyScreen } from '../../screens/RevealedPropertyScreen';

export const CONVERSATION_ROUTES = [
  {
    name: RouteName.INBOX,
    path: 'inbox',
    title: 'Inbox',
    component: InboxScreen,
    tab: { icon: 'chatbubbles', roles: [Role.OWNER, Role.COHOST] },
  },
  {
    name: RouteName.CONVERSATION,
    path: 'conversations/:conversationId',
    title: 'Conversation',
    component: ConversationScreen,
  },
  {
    name: RouteName.REVEALED_PROPERTY,
    path: 'cards/:propertyId/revealed',
    title: 'Revealed property',
    component: RevealedPropertyScreen,
  },
];

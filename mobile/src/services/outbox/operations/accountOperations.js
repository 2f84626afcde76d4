import { updateCurrentUser } from '../../../api/users';
import { queryKeys } from '../../../constants/queryKeys';
import { queryClient } from '../../queryClient';

export const ACCOUNT_OPERATIONS = {
  updateUser: {
    send: updateCurrentUser,
    getLabel: () => 'Changes to your account',
    getText: ({ displayName, phone }) => [displayName, phone].filter(Boolean).join('\n'),
    onSent: (user) => queryClient.setQueryData(queryKeys.currentUser, user),
  },
};

import { createReport } from '../../../api/reports';
import { updateCurrentUser } from '../../../api/users';
import { queryKeys } from '../../../constants/queryKeys';
import { REPORT_TARGET_NOUNS } from '../../../constants/reportLabels';
import { queryClient } from '../../queryClient';

export const ACCOUNT_OPERATIONS = {
  updateUser: {
    send: updateCurrentUser,
    getLabel: () => 'Changes to your account',
    getText: ({ displayName, phone }) => [displayName, phone].filter(Boolean).join('\n'),
    onSent: (user) => queryClient.setQueryData(queryKeys.currentUser, user),
  },
  createReport: {
    send: createReport,
    getLabel: ({ targetType }) => `Report about a ${REPORT_TARGET_NOUNS[targetType]}`,
    getText: ({ note }) => note,
  },
};

import { getErrorReason } from '../../utils/errors';
import { Notice } from '../ui';

/** A failed load of one part of a screen. */
export const LoadErrorNotice = ({ title, query }) => (
  <Notice
    tone="warning"
    title={title}
    message={getErrorReason(query.error)}
    action={{ label: 'Retry', onPress: query.refetch }}
  />
);

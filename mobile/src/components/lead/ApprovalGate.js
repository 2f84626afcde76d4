import { useIsApprovedCohost } from '../../hooks/account/useIsApprovedCohost';
import { ApprovalRequiredState } from '../cohost/ApprovalRequiredState';
import { Screen, ScrollBody } from '../layout';

/** Renders `children` for an approved co-host, and a locked screen for anyone else. */
export function ApprovalGate({ children, ...screenProps }) {
  if (useIsApprovedCohost()) {
    return children;
  }
  return (
    <Screen {...screenProps}>
      <ScrollBody>
        <ApprovalRequiredState />
      </ScrollBody>
    </Screen>
  );
}

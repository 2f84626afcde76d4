import { Notice } from '../ui';

/**
 * Withholds content that changed after the reviewer opened it, until they ask for it. The children
 * then mount again, so an unsent verification never carries over to a new certificate.
 */
export function VersionGate({ hasUnseenVersion, onAcknowledge, children }) {
  if (!hasUnseenVersion) {
    return children;
  }
  return (
    <Notice
      tone="warning"
      icon="refresh-circle"
      title="This changed after you opened it"
      message="Read it again before you decide. Any reason you typed is kept."
      action={{ label: 'Show the new version', onPress: onAcknowledge }}
    />
  );
}

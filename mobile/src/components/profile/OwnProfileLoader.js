import { useOwnProfile } from '../../hooks/profile/useOwnProfile';
import { hasUsableData, QueryContent, Screen } from '../layout';

/** A loading or error screen, until `children(query)` can draw the whole screen. */
export function OwnProfileLoader({ screenProps, skeleton, children }) {
  const query = useOwnProfile();
  if (hasUsableData(query)) {
    return children(query);
  }
  return (
    <Screen {...screenProps}>
      <QueryContent query={query} skeleton={skeleton} />
    </Screen>
  );
}

import { useProperty } from '../../hooks/property/useProperties';
import { hasUsableData, QueryContent, Screen } from '../layout';

/** For a screen whose state starts from the property: `children(query)` once it has loaded. */
export function PropertyLoader({ propertyId, title, skeleton, children }) {
  const propertyQuery = useProperty(propertyId);
  if (hasUsableData(propertyQuery)) {
    return children(propertyQuery);
  }
  return (
    <Screen title={title}>
      <QueryContent query={propertyQuery} skeleton={skeleton} />
    </Screen>
  );
}

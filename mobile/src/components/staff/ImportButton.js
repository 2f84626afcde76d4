import { RouteName } from '../../constants/routeNames';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { IconButton } from '../ui';

export function ImportButton({ importType }) {
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="cloud-upload-outline"
      label="Import a CSV file"
      onPress={() => navigation.navigate(RouteName.STAFF_IMPORT, { importType })}
    />
  );
}

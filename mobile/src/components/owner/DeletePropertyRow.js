import { usePropertyDeletion } from '../../hooks/property/usePropertyActions';
import { ListRow } from '../ui';

export function DeletePropertyRow({ property, onDeleted }) {
  const { confirmDeletion, isDeleting } = usePropertyDeletion(property, onDeleted);
  return (
    <ListRow
      title={isDeleting ? 'Deleting…' : 'Delete property'}
      icon="trash-outline"
      color="danger"
      trailing={null}
      isDisabled={isDeleting}
      onPress={confirmDeletion}
    />
  );
}

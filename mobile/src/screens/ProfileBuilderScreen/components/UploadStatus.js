import { Caption } from '../../../components/ui';
import { useIsOnline } from '../../../stores/connectionStore';

export function UploadStatus({ photo: { uploadItem } }) {
  const isOnline = useIsOnline();
  if (uploadItem?.error) {
    return (
      <Caption color="danger" weight="semibold" role="alert">
        {uploadItem.error.reason}
      </Caption>
    );
  }
  return (
    uploadItem && <Caption>{isOnline ? 'Uploading…' : 'Uploads when you’re back online.'}</Caption>
  );
}

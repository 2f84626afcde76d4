import { shareLink } from '../../services/linkSharing';
import { IconButton } from '../ui';

export function ShareButton({ title, path }) {
  return (
    <IconButton
      icon="share-outline"
      label="Share"
      variant="outlined"
      onPress={() => shareLink({ title, path })}
    />
  );
}

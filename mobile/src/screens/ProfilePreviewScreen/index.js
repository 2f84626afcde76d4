import { OwnProfileLoader } from '../../components/profile/OwnProfileLoader';
import { ProfileSkeleton } from '../../components/ui';
import { ProfilePreview } from './components/ProfilePreview';

const SCREEN_PROPS = { title: 'Preview' };

export function ProfilePreviewScreen() {
  return (
    <OwnProfileLoader screenProps={SCREEN_PROPS} skeleton={<ProfileSkeleton />}>
      {(query) => <ProfilePreview query={query} screenProps={SCREEN_PROPS} />}
    </OwnProfileLoader>
  );
}

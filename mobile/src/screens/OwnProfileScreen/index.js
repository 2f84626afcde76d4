import { OwnProfileLoader } from '../../components/profile/OwnProfileLoader';
import { ProfileSkeleton } from '../../components/ui';
import { ProfileIntroduction } from './components/ProfileIntroduction';
import { ProfileOverview } from './components/ProfileOverview';

const SCREEN_PROPS = { title: 'Co-host profile' };

export function OwnProfileScreen() {
  return (
    <OwnProfileLoader screenProps={SCREEN_PROPS} skeleton={<ProfileSkeleton />}>
      {(query) =>
        query.data ? (
          <ProfileOverview query={query} screenProps={SCREEN_PROPS} />
        ) : (
          <ProfileIntroduction screenProps={SCREEN_PROPS} />
        )
      }
    </OwnProfileLoader>
  );
}

import { CohostProfileView } from '../../../components/cohost/CohostProfileView';
import { Screen, ScrollBody } from '../../../components/layout';
import { StepList } from '../../../components/profile/StepList';
import { Button, Notice, Section } from '../../../components/ui';
import { RouteName } from '../../../constants/routeNames';
import { useStepProgress } from '../../../hooks/profile/useOwnProfile';
import { useProfilePhotos } from '../../../hooks/profile/useProfilePhotos';
import { useProfileSubmission } from '../../../hooks/profile/useProfileSubmission';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { getStepAction } from '../../../utils/profile/profileStatus';
import { listPublicPhotoIds, toPublicProfile } from '../../../utils/profile/publicProfile';
import { EMPTY_PROFILE } from '../../../utils/profile/queuedProfile';
import { findBlockingStep, needsAttention } from '../../../utils/profile/stepProgress';

export function ProfilePreview({ query, screenProps }) {
  const navigation = useAppNavigation();
  const profile = query.data ?? EMPTY_PROFILE;
  const photos = useProfilePhotos(listPublicPhotoIds(profile));
  const unfinishedSteps = useStepProgress(profile).filter(needsAttention);
  const blockingStep = findBlockingStep(unfinishedSteps);
  const submission = useProfileSubmission();

  const submitProfile = () =>
    submission.mutate(undefined, { onSuccess: () => navigation.popTo(RouteName.OWN_PROFILE) });

  function renderFooter() {
    if (blockingStep) {
      const { label, route } = getStepAction(blockingStep);
      return <Button label={label} onPress={() => navigation.navigate(...route)} />;
    }
    return (
      (profile.canSubmit || submission.isPending) && (
        <Button
          label="Submit for review"
          isLoading={submission.isPending}
          onPress={submitProfile}
        />
      )
    );
  }

  return (
    <Screen {...screenProps} query={query} footer={renderFooter()}>
      <ScrollBody>
        {unfinishedSteps.length > 0 && (
          <Section title="Still to do">
            <StepList steps={unfinishedSteps} />
          </Section>
        )}
        {profile.missingFields.length === 0 && (
          <>
            <Notice icon="eye" message="This is what owners see once our team approves it." />
            <CohostProfileView cohost={toPublicProfile(profile, photos)} />
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}

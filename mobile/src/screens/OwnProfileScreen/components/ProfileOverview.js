import { Screen, ScrollBody } from '../../../components/layout';
import { StepList } from '../../../components/profile/StepList';
import {
  Avatar,
  Button,
  Caption,
  Column,
  IconTile,
  Notice,
  Row,
  Text,
} from '../../../components/ui';
import { useStepProgress } from '../../../hooks/profile/useOwnProfile';
import { useProfilePhoto } from '../../../hooks/profile/useProfilePhotos';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { describeProfileStatus, getMainAction } from '../../../utils/profile/profileStatus';
import { StepState } from '../../../utils/profile/stepProgress';

export function ProfileOverview({ query, screenProps }) {
  const navigation = useAppNavigation();
  const profile = query.data;
  const steps = useStepProgress(profile);
  const logo = useProfilePhoto(profile.logoPhotoId);
  const completeCount = steps.filter((step) => step.state === StepState.COMPLETE).length;
  const { label, route } = getMainAction(profile, steps);

  return (
    <Screen
      {...screenProps}
      query={query}
      footer={<Button label={label} onPress={() => navigation.navigate(...route)} />}
    >
      <ScrollBody query={query} gap="lg">
        <Row>
          {profile.businessName ? (
            <Avatar name={profile.businessName} imageUrl={logo?.thumbnailUrl} />
          ) : (
            <IconTile icon="storefront-outline" />
          )}
          <Column gap="none" isFlexible>
            <Text variant="title" role="heading" aria-level={2}>
              {profile.businessName ?? 'Your business'}
            </Text>
            <Caption>
              {completeCount} of {steps.length} steps complete
            </Caption>
          </Column>
        </Row>
        <Notice {...describeProfileStatus(profile, steps)} />
        <StepList steps={steps} />
      </ScrollBody>
    </Screen>
  );
}

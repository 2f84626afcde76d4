import { OwnProfileLoader } from '../../components/profile/OwnProfileLoader';
import { findProfileStep } from '../../constants/profileSteps';
import { EMPTY_PROFILE } from '../../utils/profile/queuedProfile';
import { NotFoundScreen } from '../NotFoundScreen';
import { StepForm } from './components/StepForm';

const SCREEN_PROPS = { title: 'Your profile', isModal: true };

export function ProfileBuilderScreen({ route }) {
  const step = findProfileStep(route.params.stepId);
  if (!step) {
    return <NotFoundScreen />;
  }
  return (
    <OwnProfileLoader screenProps={SCREEN_PROPS}>
      {(query) => (
        <StepForm
          key={step.id}
          step={step}
          profile={query.data ?? EMPTY_PROFILE}
          screenProps={SCREEN_PROPS}
        />
      )}
    </OwnProfileLoader>
  );
}

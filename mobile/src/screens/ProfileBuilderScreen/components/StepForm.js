import { Keyboard } from 'react-native';
import { Screen, ScrollBody } from '../../../components/layout';
import { Button, Caption, Column, Row, StepHeader, TextButton } from '../../../components/ui';
import { PROFILE_STEPS, ProfileStepId } from '../../../constants/profileSteps';
import { RouteName } from '../../../constants/routeNames';
import { ProfileStatus } from '../../../generated/api-enums';
import { useFormSubmit } from '../../../hooks/form/useFormSubmit';
import { useIsAddingProfilePhotos } from '../../../hooks/profile/useProfilePhotos';
import { useProfileStepForm } from '../../../hooks/profile/useProfileStepForm';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useSystemBack } from '../../../hooks/useSystemBack';
import { showWriteToast } from '../../../services/toasts';
import { useStyles } from '../ProfileBuilderScreen.styles';
import { BusinessStep } from './BusinessStep';
import { InsuranceStep } from './InsuranceStep';
import { SpecialtiesStep } from './SpecialtiesStep';
import { StepNotices } from './StepNotices';
import { TownsStep } from './TownsStep';
import { WorkStep } from './WorkStep';

const FIELDS_BY_STEP_ID = {
  [ProfileStepId.BUSINESS]: BusinessStep,
  [ProfileStepId.TOWNS]: TownsStep,
  [ProfileStepId.WORK]: WorkStep,
  [ProfileStepId.SPECIALTIES]: SpecialtiesStep,
  [ProfileStepId.INSURANCE]: InsuranceStep,
};

/** A draft goes through the steps in order. After submission, each step is edited on its own. */
export function StepForm({ step, profile, screenProps }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { form, saveStep, ...noticeProps } = useProfileStepForm(step, profile);
  const { isSubmitting, errors } = form.formState;
  const isBusy = useIsAddingProfilePhotos() || isSubmitting;
  const Fields = FIELDS_BY_STEP_ID[step.id];
  const stepIndex = PROFILE_STEPS.indexOf(step);
  const isLastStep = stepIndex === PROFILE_STEPS.length - 1;
  const isWizard = profile.status === ProfileStatus.DRAFT && !profile.isSubmissionQueued;
  const hasPreviousStep = isWizard && stepIndex > 0;

  const showStep = (index) => navigation.setParams({ stepId: PROFILE_STEPS[index].id });
  useSystemBack(hasPreviousStep && !isBusy, () => showStep(stepIndex - 1));

  const buildSaveHandler = (onSaved) => async (values) => {
    // Text typed during the request would not be saved.
    Keyboard.dismiss();
    const outcome = await saveStep(values);
    // The user can close the builder while a slow request is in flight.
    if (navigation.isFocused()) {
      onSaved(outcome);
    }
  };

  function closeBuilder(outcome) {
    if (outcome) {
      showWriteToast(outcome, 'Saved');
    }
    navigation.goBack();
  }

  // popTo replaces the builder, unless it was opened from the preview.
  const showNextScreen = () =>
    isLastStep ? navigation.popTo(RouteName.PROFILE_PREVIEW) : showStep(stepIndex + 1);

  const saveAndClose = useFormSubmit(form, buildSaveHandler(closeBuilder));
  const saveAndContinue = useFormSubmit(form, buildSaveHandler(showNextScreen));
  const mainAction = isWizard
    ? { label: isLastStep ? 'Preview profile' : 'Continue', onPress: saveAndContinue }
    : { label: 'Save', onPress: saveAndClose };

  const footer = (
    <>
      {Object.keys(errors).length > 0 && (
        <Caption color="danger" weight="semibold" align="center">
          Check the details marked above.
        </Caption>
      )}
      <Row>
        {hasPreviousStep && (
          <Button
            label="Back"
            variant="secondary"
            isDisabled={isBusy}
            onPress={() => showStep(stepIndex - 1)}
          />
        )}
        <Button {...mainAction} isLoading={isBusy} isFlexible />
      </Row>
    </>
  );
  const saveButton = isWizard && (
    <Column style={styles.headerAction}>
      <TextButton label="Save & exit" isDisabled={isBusy} onPress={saveAndClose} />
    </Column>
  );

  return (
    <Screen {...screenProps} headerAction={saveButton} footer={footer}>
      <ScrollBody>
        <StepHeader
          stepNumber={stepIndex + 1}
          stepCount={PROFILE_STEPS.length}
          title={step.title}
          description={step.description}
        />
        <StepNotices step={step} profile={profile} {...noticeProps} />
        <Column gap="xl" style={isSubmitting && styles.inertFields}>
          <Fields form={form} profile={profile} />
        </Column>
      </ScrollBody>
    </Screen>
  );
}

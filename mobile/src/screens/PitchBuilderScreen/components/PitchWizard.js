import { Screen, ScrollBody } from '../../../components/layout';
import { Button, IconButton, Notice, Row, StepHeader } from '../../../components/ui';
import { useFormSubmit } from '../../../hooks/form/useFormSubmit';
import { usePitchForm } from '../../../hooks/pitch/usePitchForm';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useSystemBack } from '../../../hooks/useSystemBack';
import { showWriteToast } from '../../../services/toasts';
import { requestConfirmation } from '../../../stores/dialogStore';
import { PitchStep } from '../../../utils/pitch/pitchValues';
import { listPitchWarnings } from '../../../utils/pitch/pitchWarnings';
import { SCREEN_PROPS } from '../screenProps';
import { PitchUnavailable } from './PitchUnavailable';
import { ServicesStep } from './ServicesStep';
import { TermsStep } from './TermsStep';
import { TextStep } from './TextStep';

const STEP_BY_NUMBER = {
  [PitchStep.SERVICES]: { title: 'What will you do?', Content: ServicesStep },
  [PitchStep.TERMS]: { title: 'Fee and availability', Content: TermsStep },
  [PitchStep.TEXT]: { title: 'Make it yours', Content: TextStep },
};

const confirmWarnings = (warnings) =>
  warnings.length === 0 ||
  requestConfirmation({
    title: 'Does the text match your terms?',
    bulletPoints: warnings,
    confirmLabel: 'Send anyway',
    cancelLabel: 'Keep editing',
  });

/** The steps that follow the choice of a lead. */
export function PitchWizard({ lead, profile, onChangeLead }) {
  const navigation = useAppNavigation();
  const {
    form,
    stepNumber,
    isSending,
    refusal,
    canDiscard,
    showStep,
    resetText,
    sendPitch,
    discardPitch,
  } = usePitchForm({ lead, profile });
  const { title, Content } = STEP_BY_NUMBER[stepNumber];
  const isLastStep = stepNumber === PitchStep.TEXT;
  const hasPreviousStep = stepNumber > PitchStep.SERVICES;
  const showPreviousStep = () => showStep(stepNumber - 1);

  useSystemBack(hasPreviousStep && lead.canPitch, showPreviousStep);

  const submitStep = useFormSubmit(form, async (values) => {
    if (!isLastStep) {
      showStep(stepNumber + 1);
    } else if (await confirmWarnings(listPitchWarnings(values))) {
      showWriteToast(await sendPitch(values), 'Pitch sent');
      navigation.goBack();
    }
  });

  async function confirmDiscard() {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this pitch?',
      message: 'It hasn’t been sent, and it will be deleted from this device.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) {
      await discardPitch();
      navigation.goBack();
    }
  }

  if (!lead.canPitch && !isSending) {
    return <PitchUnavailable lead={lead} onChangeLead={onChangeLead} />;
  }

  const footer = (
    <Row>
      <Button
        label="Back"
        variant="secondary"
        isDisabled={isSending}
        onPress={hasPreviousStep ? showPreviousStep : onChangeLead}
      />
      <Button
        label={isLastStep ? 'Send pitch' : 'Continue'}
        isLoading={isSending}
        isFlexible
        onPress={submitStep}
      />
    </Row>
  );
  const discardButton = canDiscard && (
    <IconButton
      icon="trash-outline"
      label="Discard pitch"
      color="textSubtle"
      isDisabled={isSending}
      onPress={confirmDiscard}
    />
  );

  return (
    <Screen {...SCREEN_PROPS} headerAction={discardButton} footer={footer}>
      <ScrollBody key={stepNumber}>
        <StepHeader stepNumber={stepNumber} stepCount={PitchStep.TEXT} title={title} />
        {refusal && (
          <Notice
            tone="danger"
            icon="alert-circle"
            title="This pitch wasn’t sent"
            message={refusal.reason}
          />
        )}
        <Content
          form={form}
          lead={lead}
          profile={profile}
          onEditTerms={showPreviousStep}
          onResetText={resetText}
        />
      </ScrollBody>
    </Screen>
  );
}

import { Screen, ScrollBody } from '../../../components/layout';
import { Button, Notice } from '../../../components/ui';
import { useFormSubmit } from '../../../hooks/form/useFormSubmit';
import { useQueuedForm } from '../../../hooks/form/useQueuedForm';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { ReviewFields } from './ReviewFields';
import { ReviewStatus } from './ReviewStatus';

/**
 * The form while the owner can send a review, and otherwise the reason or the review's status.
 *
 * @param {object} props
 * @param {import('../../../generated/api-types').OtherPartyDto} props.cohost
 * @param {import('../../../generated/api-types').ReviewEligibilityDto} props.eligibility
 */
export function OwnReview({ cohost, eligibility }) {
  const navigation = useAppNavigation();
  const { canReview, conversationId, authorName, ownReview } = eligibility;
  const { rating = null, relationship = null, text = '' } = ownReview ?? {};
  const { form, submitVariables, refusedItem, queuedItem } = useQueuedForm({
    type: 'createReview',
    target: { conversationId },
    defaultValues: { rating, relationship, text },
  });
  const submitForm = useFormSubmit(form, (values) =>
    submitVariables({ ...values, cohostName: cohost.name }),
  );

  if (!canReview || queuedItem) {
    return (
      <Screen
        title="Your review"
        isModal
        footer={<Button label="Done" onPress={navigation.goBack} />}
      >
        <ReviewStatus cohost={cohost} eligibility={eligibility} queuedItem={queuedItem} />
      </Screen>
    );
  }
  return (
    <Screen
      title="Your review"
      isModal
      footer={
        <Button
          label={ownReview ? 'Send again' : 'Submit review'}
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <ScrollBody>
        {(refusedItem || ownReview) && (
          <Notice
            tone="danger"
            icon="alert-circle"
            title={refusedItem ? 'Your review didn’t send' : 'We couldn’t publish your review'}
            message={refusedItem?.error.reason ?? ownReview.rejectReason}
          />
        )}
        <ReviewFields form={form} cohost={cohost} authorName={authorName} />
      </ScrollBody>
    </Screen>
  );
}

import { useForm } from 'react-hook-form';
import { ChoiceField, TextField } from '../../components/form';
import { Screen, ScrollBody } from '../../components/layout';
import { Button, Notice } from '../../components/ui';
import { toOptions } from '../../constants/labels';
import { REPORT_CATEGORY_LABELS, REPORT_TARGET_NOUNS } from '../../constants/reportLabels';
import { ReportTargetType } from '../../generated/api-enums';
import { CreateReportLimits } from '../../generated/api-limits';
import { useDiscardGuard } from '../../hooks/form/useDiscardGuard';
import { useFormSubmit } from '../../hooks/form/useFormSubmit';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useQueuedWrite } from '../../hooks/useOutbox';
import { showWriteToast } from '../../services/toasts';
import { NotFoundScreen } from '../NotFoundScreen';

const CATEGORY_OPTIONS = toOptions(REPORT_CATEGORY_LABELS);

export function ReportScreen({ route }) {
  const { targetType, targetId } = route.params;
  const navigation = useAppNavigation();
  const submitReport = useQueuedWrite('createReport');
  const form = useForm({ defaultValues: { category: null, note: '' } });
  const { dirtyFields, isSubmitting } = form.formState;
  const allowLeaving = useDiscardGuard(Boolean(dirtyFields.note) && !isSubmitting);
  const submitForm = useFormSubmit(form, async (values) => {
    const outcome = await submitReport({ targetType, targetId, ...values });
    showWriteToast(outcome, 'Thank you. Our team will take a look.');
    allowLeaving();
    navigation.goBack();
  });

  if (!Object.values(ReportTargetType).includes(targetType)) {
    return <NotFoundScreen />;
  }
  return (
    <Screen
      title={`Report this ${REPORT_TARGET_NOUNS[targetType]}`}
      isModal
      footer={<Button label="Send report" isLoading={isSubmitting} onPress={submitForm} />}
    >
      <ScrollBody>
        <ChoiceField form={form} name="category" label="What’s wrong?" options={CATEGORY_OPTIONS} />
        <TextField
          form={form}
          name="note"
          label="Tell us more"
          placeholder="What happened, and when?"
          isOptional
          multiline
          limits={CreateReportLimits.note}
        />
        <Notice
          icon="shield-checkmark"
          tone="brand"
          title="A person reads every report"
          message={
            targetType === ReportTargetType.CONVERSATION
              ? 'Reporting lets our team read this conversation. We’ll tell you when we’ve looked into it.'
              : 'We don’t say who sent it. We’ll tell you when we’ve looked into it.'
          }
        />
      </ScrollBody>
    </Screen>
  );
}

import { CohostHeadline } from '../../../components/cohost/CohostCard';
import { TextField } from '../../../components/form';
import { Screen, ScrollBody } from '../../../components/layout';
import { Button, Caption, Divider, Notice } from '../../../components/ui';
import { useInquiryForm } from '../../../hooks/conversation/useInquiryForm';
import { findInquiryRestriction } from '../../../utils/conversation/inquiryRules';
import { PropertyPicker } from './PropertyPicker';

export function InquiryForm({ kind, cohost, propertiesQuery }) {
  const properties = propertiesQuery.items;
  const { form, selection, submitForm, refusedItem, queuedItem } = useInquiryForm({
    kind,
    cohost,
    properties,
  });
  const { selectedProperty } = selection;
  const canSend = selectedProperty && !findInquiryRestriction(selectedProperty, cohost, kind);

  const footer = (
    <>
      {!selectedProperty && properties.length > 0 && (
        <Caption align="center">Choose a property first.</Caption>
      )}
      <Button
        label={`Send ${kind.noun}`}
        isDisabled={!canSend}
        isLoading={form.formState.isSubmitting}
        onPress={submitForm}
      />
    </>
  );

  return (
    <Screen title={kind.title} query={propertiesQuery} footer={footer}>
      <ScrollBody>
        <CohostHeadline cohost={cohost} />
        <Divider />
        {refusedItem && (
          <Notice
            tone="danger"
            icon="alert-circle"
            title={`Your ${kind.noun} didn’t send`}
            message={refusedItem.error.reason}
          />
        )}
        {queuedItem && (
          <Notice
            tone="warning"
            icon="time-outline"
            title={`Your last ${kind.noun} is waiting to send`}
            message="There’s no need to write it again."
          />
        )}
        <PropertyPicker kind={kind} cohost={cohost} query={propertiesQuery} selection={selection} />
        <TextField form={form} name="note" multiline {...kind.noteField} />
      </ScrollBody>
    </Screen>
  );
}

import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { TextField } from '../../../components/form';
import { CardThumbnail } from '../../../components/property/PropertyCardView';
import { Caption, Card, Column, Notice, Row, Text, TextButton } from '../../../components/ui';
import { CreatePitchLimits } from '../../../generated/api-limits';
import { requestConfirmation } from '../../../stores/dialogStore';
import { joinPitchSentences } from '../../../utils/pitch/pitchSentences';
import { formatTermsSummary } from '../../../utils/pitch/pitchValues';
import { getAmountWarning, listStaleSentenceWarnings } from '../../../utils/pitch/pitchWarnings';
import { formatCardTitle } from '../../../utils/property/formatProperty';

export function TextStep({ form, lead, onEditTerms, onResetText }) {
  const values = useWatch({ control: form.control });
  const staleWarnings = listStaleSentenceWarnings(values);
  const amountWarning = getAmountWarning(values);
  const isEdited = values.body !== joinPitchSentences(values.sentences);
  const dismissAction = {
    label: 'I’ve updated it',
    onPress: () => form.setValue('staleSentenceNames', []),
  };

  async function confirmReset() {
    const isConfirmed = await requestConfirmation({
      title: 'Start the text over?',
      message: 'A fresh draft will replace your edits. Your terms stay as they are.',
      confirmLabel: 'Start over',
      isDestructive: true,
    });
    if (isConfirmed) {
      onResetText();
      form.clearErrors('body');
    }
  }

  return (
    <Column>
      <Card>
        <Row>
          <CardThumbnail card={lead.card} size={44} />
          <Column gap="none" isFlexible>
            <Text variant="heading" numberOfLines={2}>
              {formatCardTitle(lead.card)}
            </Text>
            <Caption>{formatTermsSummary(values)}</Caption>
          </Column>
          <TextButton label="Edit" aria-label="Edit terms" onPress={onEditTerms} />
        </Row>
      </Card>
      {staleWarnings.length > 0 && (
        <Notice
          tone="warning"
          icon="alert-circle"
          title="Check your text"
          message={staleWarnings.join('\n\n')}
          action={dismissAction}
        />
      )}
      <TextField
        form={form}
        name="body"
        label="Your pitch"
        hint="Draft saved on this device"
        limits={CreatePitchLimits.body}
        multiline
        style={styles.input}
      />
      {amountWarning && <Notice tone="warning" icon="alert-circle" message={amountWarning} />}
      {isEdited && <TextButton label="Start the text over" onPress={confirmReset} />}
    </Column>
  );
}

// A phone's input grows with its text, and `fieldSizing` makes a browser's do the same.
const styles = StyleSheet.create({ input: { minHeight: 320, fieldSizing: 'content' } });

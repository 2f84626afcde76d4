import { ChoiceField, TextField } from '../../../components/form';
import { Avatar, Column, Notice, Text } from '../../../components/ui';
import { RELATIONSHIP_LABELS, toOptions } from '../../../constants/labels';
import { CreateReviewLimits } from '../../../generated/api-limits';
import { RatingField } from './RatingField';

const RELATIONSHIP_OPTIONS = toOptions(RELATIONSHIP_LABELS);

export function ReviewFields({ form, cohost, authorName }) {
  return (
    <>
      <Column gap="sm" align="center">
        <Avatar name={cohost.name} imageUrl={cohost.logoUrl} />
        <Text variant="title" role="heading" aria-level={2} align="center">
          How was {cohost.name}?
        </Text>
        <RatingField form={form} />
      </Column>
      <ChoiceField
        form={form}
        name="relationship"
        label="How do you know them?"
        options={RELATIONSHIP_OPTIONS}
      />
      <TextField
        form={form}
        name="text"
        label="What should other owners know?"
        placeholder="What went well, and what could be better?"
        hint={`At least ${CreateReviewLimits.text.minLength} characters.`}
        multiline
        limits={CreateReviewLimits.text}
      />
      <Notice
        icon="person-circle"
        title={`Signed “${authorName}”`}
        message="Anyone can read it once our team approves it, including this co-host. It shows the month, never the day."
      />
    </>
  );
}

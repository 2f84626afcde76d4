import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { NumberField, TextField } from '../../../components/form';
import { Column, Row, Section } from '../../../components/ui';
import { PublicRatingLimits } from '../../../generated/api-limits';
import { isRatingBlank, validateRatingLink } from '../../../utils/profile/profileValues';

/** The three fields are optional together: a value in one requires the others. */
export function PublicRatingFields({ form }) {
  const isOptional = isRatingBlank(useWatch({ control: form.control, name: 'publicRating' }));

  useEffect(() => {
    if (isOptional) {
      form.clearErrors('publicRating');
    }
  }, [form, isOptional]);

  return (
    <Section
      title="Rating on another site"
      description="From Airbnb, Vrbo or Google. Our team checks it against your link."
    >
      <Row align="flex-start">
        <Column isFlexible>
          <NumberField
            form={form}
            name="publicRating.average"
            label="Rating"
            suffix="of 5"
            limits={PublicRatingLimits.average}
            nextFieldName="publicRating.count"
            isOptional={isOptional}
          />
        </Column>
        <Column isFlexible>
          <NumberField
            form={form}
            name="publicRating.count"
            label="Reviews"
            limits={PublicRatingLimits.count}
            nextFieldName="publicRating.url"
            isInteger
            isOptional={isOptional}
          />
        </Column>
      </Row>
      <TextField
        form={form}
        name="publicRating.url"
        label="Link to your reviews"
        placeholder="airbnb.com/users/show/123"
        validate={validateRatingLink}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        isOptional={isOptional}
      />
    </Section>
  );
}

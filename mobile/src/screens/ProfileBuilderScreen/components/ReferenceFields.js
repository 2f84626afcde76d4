import { useFieldArray } from 'react-hook-form';
import { TextField } from '../../../components/form';
import { Button, Card, IconButton, Row, Section, Text } from '../../../components/ui';
import { ClientReferenceLimits, UpdateProfileLimits } from '../../../generated/api-limits';
import { useStyles } from '../ProfileBuilderScreen.styles';

const BLANK_REFERENCE = { relation: '', name: '', contact: '' };

function ReferenceCard({ form, index, onRemove }) {
  const styles = useStyles();
  const title = `Reference ${index + 1}`;
  const buildFieldProps = (key) => ({
    form,
    name: `references.${index}.${key}`,
    limits: ClientReferenceLimits[key],
  });

  return (
    <Card role="group" aria-label={title}>
      <Row justify="space-between">
        <Text variant="heading">{title}</Text>
        <IconButton
          icon="trash-outline"
          label={`Remove ${title.toLowerCase()}`}
          color="textSubtle"
          onPress={onRemove}
          style={styles.edgeButton}
        />
      </Row>
      <TextField
        {...buildFieldProps('relation')}
        label="How they know you"
        placeholder="Owner since 2022"
        hint="Owners see this line."
        nextFieldName={`references.${index}.name`}
      />
      <TextField
        {...buildFieldProps('name')}
        label="Name"
        autoCapitalize="words"
        autoComplete="off"
        nextFieldName={`references.${index}.contact`}
        isOptional
      />
      <TextField
        {...buildFieldProps('contact')}
        label="Phone or e-mail"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        isOptional
      />
    </Card>
  );
}

export function ReferenceFields({ form }) {
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'references' });
  return (
    <Section
      title="References"
      description="Only you and our team see their names and contact details."
    >
      {fields.map(({ id }, index) => (
        <ReferenceCard key={id} form={form} index={index} onRemove={() => remove(index)} />
      ))}
      {fields.length < UpdateProfileLimits.references.maxItems && (
        <Button
          label="Add a reference"
          icon="add"
          variant="secondary"
          onPress={() => append(BLANK_REFERENCE)}
        />
      )}
    </Section>
  );
}

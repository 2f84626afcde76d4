import { useFieldArray } from 'react-hook-form';
import { TextField } from '../../../components/form';
import { Button, Card, Row, Section, Text } from '../../../components/ui';
import { ClientReferenceLimits, UpdateProfileLimits } from '../../../generated/api-limits';
import { useStyles } from '../ProfileBuilderScreen.styles';
import { RemoveItemButton } from './RemoveItemButton';

const BLANK_REFERENCE = { relation: '', name: '', contact: '' };

function ReferenceCard({ form, index, onRemove }) {
  const styles = useStyles();
  const title = `Reference ${index + 1}`;
  const buildFieldName = (key) => `references.${index}.${key}`;
  const buildFieldProps = (key) => ({
    form,
    name: buildFieldName(key),
    limits: ClientReferenceLimits[key],
  });

  return (
    <Card role="group" aria-label={title}>
      <Row justify="space-between">
        <Text variant="heading">{title}</Text>
        <RemoveItemButton
          form={form}
          textFieldNames={Object.keys(BLANK_REFERENCE).map(buildFieldName)}
          label={`Remove ${title.toLowerCase()}`}
          color="textSubtle"
          onRemove={onRemove}
          style={styles.edgeButton}
        />
      </Row>
      <TextField
        {...buildFieldProps('relation')}
        label="How they know you"
        placeholder="Owner since 2022"
        hint="Owners see this line."
        nextFieldName={buildFieldName('name')}
      />
      <TextField
        {...buildFieldProps('name')}
        label="Name"
        autoCapitalize="words"
        autoComplete="off"
        nextFieldName={buildFieldName('contact')}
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
    <Section title="References" description="Only our team sees names and contact details.">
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

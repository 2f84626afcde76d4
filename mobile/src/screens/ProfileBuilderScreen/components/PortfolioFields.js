import { useFieldArray, useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { FieldFrame, TextField } from '../../../components/form';
import { Button, Caption, Card, Photo, Section } from '../../../components/ui';
import { ProfileStepId } from '../../../constants/profileSteps';
import { UpdatePortfolioItemLimits, UpdateProfileLimits } from '../../../generated/api-limits';
import { useProfilePhoto, useProfilePhotoPicker } from '../../../hooks/profile/useProfilePhotos';
import { useStyles } from '../ProfileBuilderScreen.styles';
import { RemoveItemButton } from './RemoveItemButton';
import { UploadStatus } from './UploadStatus';

const MAX_ITEM_COUNT = UpdateProfileLimits.portfolio.maxItems;

function PortfolioItemCard({ form, index, photoId, onRemove }) {
  const styles = useStyles();
  const photo = useProfilePhoto(photoId);
  const { errors } = useFormState({ control: form.control });
  const titleFieldName = `portfolio.${index}.title`;
  const noteFieldName = `portfolio.${index}.note`;

  return (
    <Card>
      <FieldFrame errorMessage={errors.portfolio?.[index]?.photoId?.message}>
        <View>
          <Photo photo={photo} label={`Photo ${index + 1}`} style={styles.portfolioPhoto} />
          <RemoveItemButton
            form={form}
            textFieldNames={[titleFieldName, noteFieldName]}
            label={`Remove photo ${index + 1}`}
            variant="outlined"
            onRemove={onRemove}
            style={styles.removePhotoButton}
          />
        </View>
        <UploadStatus photo={photo} />
      </FieldFrame>
      <TextField
        form={form}
        name={titleFieldName}
        label="Title"
        aria-label={`Title of photo ${index + 1}`}
        placeholder="Such as Lakefront chalet"
        limits={UpdatePortfolioItemLimits.title}
        nextFieldName={noteFieldName}
      />
      <TextField
        form={form}
        name={noteFieldName}
        label="Note"
        aria-label={`Note on photo ${index + 1}`}
        placeholder="What you do for this home"
        limits={UpdatePortfolioItemLimits.note}
        style={styles.noteInput}
        multiline
        isOptional
      />
    </Card>
  );
}

export function PortfolioFields({ form }) {
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'portfolio' });
  const { addPhotos, isAdding } = useProfilePhotoPicker(ProfileStepId.SPECIALTIES, (photoIds) =>
    append(
      photoIds.map((photoId) => ({ photoId, title: '', note: '' })),
      { shouldFocus: false },
    ),
  );
  const counter = fields.length > 0 && (
    <Caption>
      {fields.length} of {MAX_ITEM_COUNT}
    </Caption>
  );

  return (
    <Section
      title="Portfolio"
      description="Homes you look after, with their owners’ OK."
      accessory={counter}
    >
      {fields.map(({ id, photoId }, index) => (
        <PortfolioItemCard
          key={id}
          form={form}
          index={index}
          photoId={photoId}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length < MAX_ITEM_COUNT && (
        <Button
          label="Add photos"
          icon="add"
          variant="secondary"
          isLoading={isAdding}
          onPress={() => addPhotos(MAX_ITEM_COUNT - fields.length)}
        />
      )}
    </Section>
  );
}

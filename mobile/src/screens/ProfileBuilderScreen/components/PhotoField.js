import { useState } from 'react';
import { useController } from 'react-hook-form';
import { ActivityIndicator } from 'react-native';
import { FieldFrame } from '../../../components/form';
import {
  Card,
  Column,
  IconButton,
  IconTile,
  ListRow,
  Photo,
  PhotoViewer,
  Row,
  Touchable,
} from '../../../components/ui';
import { useProfilePhoto, useProfilePhotoPicker } from '../../../hooks/profile/useProfilePhotos';
import { THUMBNAIL_SIZE, useStyles } from '../ProfileBuilderScreen.styles';
import { UploadStatus } from './UploadStatus';

/** An optional field whose value is the id of one photo, or null. */
export function PhotoField({
  form,
  name,
  label,
  description,
  icon,
  stepId,
  isMemoryOnly,
  onRemove,
}) {
  const styles = useStyles();
  const { field, fieldState } = useController({ control: form.control, name });
  const photo = useProfilePhoto(field.value);
  const { addPhotos, isAdding } = useProfilePhotoPicker(stepId, ([id]) => field.onChange(id));
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const noun = label.toLowerCase();

  function removePhoto() {
    field.onChange(null);
    onRemove?.();
  }

  return (
    <FieldFrame label={label} isOptional errorMessage={fieldState.error?.message}>
      <Card style={styles.rowCard}>
        <Row>
          {photo && (
            <Touchable label={`View ${noun}`} onPress={() => setIsViewerOpen(true)}>
              <Photo photo={photo} isMemoryOnly={isMemoryOnly} style={styles.thumbnail} />
            </Touchable>
          )}
          <Column isFlexible>
            <ListRow
              title={`${photo ? 'Replace' : 'Add'} ${noun}`}
              subtitle={!photo && description}
              color="brand"
              leading={!photo && <IconTile icon={icon} size={THUMBNAIL_SIZE} />}
              trailing={isAdding && <ActivityIndicator aria-label="Preparing photo" />}
              isDisabled={isAdding}
              onPress={() => addPhotos(1)}
            />
          </Column>
          {photo && (
            <IconButton
              icon="trash-outline"
              label={`Remove ${noun}`}
              color="textSubtle"
              onPress={removePhoto}
              style={styles.edgeButton}
            />
          )}
        </Row>
      </Card>
      {photo && <UploadStatus photo={photo} />}
      {isViewerOpen && (
        <PhotoViewer
          photos={[photo]}
          isMemoryOnly={isMemoryOnly}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

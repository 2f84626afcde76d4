import { useController } from 'react-hook-form';
import { AddPhotosButton, MAX_PHOTO_COUNT } from '../../../components/owner/AddPhotosButton';
import { PhotoGrid } from '../../../components/owner/PhotoGrid';
import { PrivacyControls } from '../../../components/owner/PrivacyControls';
import { Section } from '../../../components/ui';
import { excludePhoto } from '../../../utils/property/photoOrder';

const addLocalUrls = (photo) => ({ ...photo, url: photo.uri, thumbnailUrl: photo.uri });

export function NewPhotosSection({ form }) {
  const { field } = useController({ control: form.control, name: 'photos' });
  const photos = field.value;
  return (
    <Section title="Photos" description={`Up to ${MAX_PHOTO_COUNT}. You can add them later, too.`}>
      {photos.length > 0 && (
        <PhotoGrid
          photos={photos}
          onReorder={field.onChange}
          onRemove={(photo) => field.onChange(excludePhoto(photos, photo.id))}
        />
      )}
      <AddPhotosButton
        variant="secondary"
        photoCount={photos.length}
        onAdd={(addedPhotos) =>
          field.onChange([...form.getValues('photos'), ...addedPhotos.map(addLocalUrls)])
        }
      />
    </Section>
  );
}

export function NewPrivacySection({ form }) {
  const { field } = useController({ control: form.control, name: 'privacy' });
  return (
    <Section title="Privacy" description="You’ll preview what co-hosts see before you publish.">
      <PrivacyControls
        settings={field.value}
        onChange={(changes) => field.onChange({ ...field.value, ...changes })}
      />
    </Section>
  );
}

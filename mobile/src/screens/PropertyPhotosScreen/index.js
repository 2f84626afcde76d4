import { EmptyState, Screen, ScrollBody } from '../../components/layout';
import { AddPhotosButton, MAX_PHOTO_COUNT } from '../../components/owner/AddPhotosButton';
import { PhotoGrid } from '../../components/owner/PhotoGrid';
import { PropertyLoader } from '../../components/owner/PropertyLoader';
import { PhotoGridSkeleton, Section } from '../../components/ui';
import { usePropertyPhotos } from '../../hooks/property/usePropertyPhotos';

const TITLE = 'Photos';

function PhotoManager({ propertyQuery }) {
  const { photos, onAdd, onReorder, onRemove } = usePropertyPhotos(propertyQuery.data);
  const audienceText = propertyQuery.data.isPrivate
    ? 'Only a co-host you reveal this property to sees them.'
    : 'Co-hosts see them with your published search. We remove the location data from each one.';
  return (
    <Screen
      title={TITLE}
      query={propertyQuery}
      footer={<AddPhotosButton photoCount={photos.length} onAdd={onAdd} />}
    >
      <ScrollBody>
        {photos.length > 0 ? (
          <Section
            title={`${photos.length} of ${MAX_PHOTO_COUNT} photos`}
            description={audienceText}
          >
            <PhotoGrid photos={photos} onReorder={onReorder} onRemove={onRemove} />
          </Section>
        ) : (
          <EmptyState
            subject="cabin"
            title="Show the place"
            message={`Add up to ${MAX_PHOTO_COUNT} photos. ${audienceText}`}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}

export const PropertyPhotosScreen = ({ route }) => (
  <PropertyLoader
    propertyId={route.params.propertyId}
    title={TITLE}
    skeleton={<PhotoGridSkeleton />}
  >
    {(propertyQuery) => <PhotoManager propertyQuery={propertyQuery} />}
  </PropertyLoader>
);

import {
  addPropertyPhoto,
  createProperty,
  reorderPropertyPhotos,
  setPropertyStatus,
  updateProperty,
} from '../../../api/properties';
import { RouteName } from '../../../constants/routeNames';
import { PropertyStatus } from '../../../generated/api-enums';
import { createQueuedFilePart } from '../../../platform/uploadFiles';
import { excludePhoto } from '../../../utils/property/photoOrder';
import { toPropertyBody } from '../../../utils/property/propertyValues';
import { cacheProperty, updateCachedPhotos } from '../../propertyCache';
import { refreshQueries } from '../../queryClient';

/** The dependency key of any write that needs the property to exist on the server. */
export const getPropertyKey = ({ propertyId }) => `property:${propertyId}`;

const getDetailsKey = ({ propertyId }) => `property-details:${propertyId}`;

const PROPERTY_WRITE = {
  getDependencyKeys: (variables) => [getPropertyKey(variables)],
  onSent: (property) => {
    cacheProperty(property);
    // Also restarts a read that began before the write, whose answer would be stale.
    refreshQueries();
  },
};

const EDITOR_WRITE = {
  ...PROPERTY_WRITE,
  getText: ({ values }) => [values.addressLine, values.brief].filter(Boolean).join('\n'),
  getEditRoute: ({ propertyId }) => [RouteName.PROPERTY_EDITOR, { propertyId }],
};

export const PROPERTY_OPERATIONS = {
  createProperty: {
    ...EDITOR_WRITE,
    send: ({ propertyId, values }, requestConfig) =>
      createProperty({ id: propertyId, ...toPropertyBody(values) }, requestConfig),
    getLabel: ({ title }) => `New property: ${title}`,
    getResourceKey: getPropertyKey,
  },
  updateProperty: {
    ...EDITOR_WRITE,
    send: ({ propertyId, values }, requestConfig) =>
      updateProperty(propertyId, toPropertyBody(values), requestConfig),
    getLabel: ({ title }) => `Changes to ${title}`,
    getResourceKey: getDetailsKey,
    getDependencyKeys: (variables) => [getPropertyKey(variables), getDetailsKey(variables)],
  },
  // For pausing and closing only: a change to `seeking` is never queued.
  setPropertyStatus: {
    ...PROPERTY_WRITE,
    send: ({ propertyId, status }, requestConfig) =>
      setPropertyStatus(propertyId, status, requestConfig),
    getLabel: ({ title, status }) =>
      `${status === PropertyStatus.PAUSED ? 'Pause' : 'Close'} the search for ${title}`,
  },
  addPropertyPhoto: {
    ...PROPERTY_WRITE,
    send: async ({ propertyId, photoId, fileName }, requestConfig) => {
      const filePart = await createQueuedFilePart(fileName);
      return addPropertyPhoto(propertyId, { photoId, filePart }, requestConfig);
    },
    getLabel: ({ title }) => `Photo of ${title}`,
    onSent: (photo, { propertyId }) => {
      updateCachedPhotos(propertyId, (photos) => [...excludePhoto(photos, photo.id), photo]);
      refreshQueries();
    },
  },
  reorderPropertyPhotos: {
    ...PROPERTY_WRITE,
    send: ({ propertyId, photoIds }, requestConfig) =>
      reorderPropertyPhotos(propertyId, photoIds, requestConfig),
    getLabel: ({ title }) => `Photo order for ${title}`,
  },
};

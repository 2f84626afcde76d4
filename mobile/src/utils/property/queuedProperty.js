/** @import { OutboxItem } from '../../services/outbox/Outbox' */
import { PropertyStatus } from '../../generated/api-enums';
import { getTown } from '../region/regionData';
import { excludePhoto, sortPhotos } from './photoOrder';

/**
 * A property with the owner's unsent changes applied. Its town, county and point are null while
 * an address typed offline is unresolved. A queued photo has `outboxItem` and no URL.
 *
 * @typedef {import('../../generated/api-types').OwnPropertyDto & {
 *   outboxItems: OutboxItem[], isLocalOnly: boolean, queuedStatus?: string }} OwnProperty
 */

const NEW_PROPERTY_FIELDS = {
  status: PropertyStatus.DRAFT,
  photos: [],
  pitchCount: 0,
  availableActions: [],
};

function applyValues(property, { variables }) {
  const editedProperty = { ...property, id: variables.propertyId, ...variables.values };
  return { ...editedProperty, townName: getTown(editedProperty.townId)?.name ?? null };
}

const REDUCER_BY_ITEM_TYPE = {
  createProperty: applyValues,
  updateProperty: applyValues,
  // `status` stays as saved, because co-hosts see the search until the server has the change.
  setPropertyStatus: (property, { variables }) => ({ ...property, queuedStatus: variables.status }),
  addPropertyPhoto: (property, outboxItem) => {
    const id = outboxItem.variables.photoId;
    return { ...property, photos: [...excludePhoto(property.photos, id), { id, outboxItem }] };
  },
  reorderPropertyPhotos: (property, { variables }) => ({
    ...property,
    photos: sortPhotos(property.photos, variables.photoIds),
  }),
};

export const isPropertyItem = (item) => item.type in REDUCER_BY_ITEM_TYPE;

export const isCreationItem = (item) => item.type === 'createProperty';

export const isEditorItem = (item) => isCreationItem(item) || item.type === 'updateProperty';

export const findRefusedEdit = (property) =>
  property?.outboxItems.find((item) => isEditorItem(item) && item.error);

/** @returns {OwnProperty | undefined} */
export function applyOutboxItems(savedProperty, outboxItems) {
  if (!savedProperty && !outboxItems.some(isCreationItem)) {
    return undefined;
  }
  return outboxItems.reduce((property, item) => REDUCER_BY_ITEM_TYPE[item.type](property, item), {
    ...(savedProperty ?? NEW_PROPERTY_FIELDS),
    outboxItems,
    isLocalOnly: !savedProperty,
  });
}

/** @returns {OwnProperty[]} Newest first, so those that exist only on the device lead. */
export function mergeQueuedProperties(savedProperties, outboxItems) {
  const savedPropertyById = new Map(savedProperties.map((property) => [property.id, property]));
  const queuedIds = outboxItems.filter(isCreationItem).map((item) => item.variables.propertyId);
  return [...new Set([...queuedIds.reverse(), ...savedPropertyById.keys()])].map((id) =>
    applyOutboxItems(
      savedPropertyById.get(id),
      outboxItems.filter((item) => item.variables.propertyId === id),
    ),
  );
}

/** The field errors that the editor opens with, less those whose field was edited afterwards. */
export function listUncorrectedErrors(property) {
  const refusedItem = findRefusedEdit(property);
  const fieldErrors = refusedItem?.error.fieldErrors ?? [property.briefWarning].filter(Boolean);
  const laterEdits = property.outboxItems.filter((item) => isEditorItem(item) && !item.error);
  return fieldErrors.filter(
    ({ field }) => !laterEdits.some((item) => field in item.variables.values),
  );
}

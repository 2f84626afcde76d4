// Requests as the owner of a property from a factory.
import { createApiClient } from '../support/api-client';

export const postProperty = (owner, overrides) =>
  createApiClient(owner)
    .post('/properties')
    .send({
      title: 'Hemlock Lodge',
      addressLine: '118 Sawkill Rd, Milford, PA 18337',
      bedrooms: 4,
      baths: 2.5,
      sleeps: 10,
      tier: 'premium',
      ...overrides,
    });

export const getProperty = (property, viewer = property.owner) =>
  createApiClient(viewer).get(`/properties/${property.id}`);

export const getCard = (property, viewer) =>
  createApiClient(viewer).get(`/property-cards/${property.id}`);

export const patchProperty = (property, body) =>
  createApiClient(property.owner).patch(`/properties/${property.id}`).send(body);

export const patchPrivacy = (property, body) =>
  createApiClient(property.owner).patch(`/properties/${property.id}/privacy`).send(body);

export const putStatus = (property, status) =>
  createApiClient(property.owner).put(`/properties/${property.id}/status`).send({ status });

export const deleteProperty = (property) =>
  createApiClient(property.owner).delete(`/properties/${property.id}`);

export const postPrivateCopy = (property, body = {}) =>
  createApiClient(property.owner).post(`/properties/${property.id}/private-copy`).send(body);

export const postPhoto = (property, buffer) =>
  createApiClient(property.owner)
    .post(`/properties/${property.id}/photos`)
    .attach('file', buffer, 'photo.jpg');

export const putPhotoOrder = (property, photoIds) =>
  createApiClient(property.owner).put(`/properties/${property.id}/photo-order`).send({ photoIds });

export const deletePhoto = (property, photoId) =>
  createApiClient(property.owner).delete(`/properties/${property.id}/photos/${photoId}`);

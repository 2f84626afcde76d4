import { randomUUID } from 'node:crypto';
import region from '../../src/generated/region.json';
import { ROOMS } from './artwork/rooms';
import { drawExteriorScene, drawRoomScene } from './artwork/scenes';
import { HIDDEN_COHOSTS } from './data/moderation';
import { readTable, splitList } from './read-table';
import { getTimeDaysAgo, getTimeHoursAgo } from './relative-dates';

const drawPropertyPhotos = (scene) => [
  drawExteriorScene(scene),
  ...Object.keys(ROOMS).map((room) => drawRoomScene({ room, palette: scene.palette })),
];

function getPublicationTime(status, index) {
  if (status === 'draft') {
    return null;
  }
  return status === 'seeking' ? getTimeHoursAgo(30 + index * 9) : getTimeDaysAgo(30);
}

async function insertProperty(writer, row, index) {
  const { ownerName, visibility, street, building, landscape, palette, ...columns } = row;
  const id = randomUUID();
  const owner = await writer.findOrCreateUser(ownerName, { roles: ['owner'] });
  const town = region.towns.find((candidate) => candidate.id === row.townId);
  const scene = { building, landscape, palette, isMirrored: index % 2 === 1 };
  const servicesNeeded = splitList(row.servicesNeeded);

  const property = await writer.insertRow('properties', {
    ...columns,
    id,
    ownerId: owner.id,
    addressLine: `${street}, ${town.name}, PA ${town.zips[0]}`,
    county: town.county,
    lat: town.lat,
    lng: town.lng,
    brief: row.brief ?? '',
    servicesNeeded,
    photoIds: drawPropertyPhotos(scene).map((svg) => writer.queuePhoto(svg, { propertyId: id })),
    listingUrl: row.revenue12m && `https://example.com/rooms/${1000 + index}`,
    isPrivate: visibility !== 'public',
    locationPrecision: visibility === 'county' ? 'county' : 'town',
    publishedAt: getPublicationTime(row.status, index),
    createdAt: getTimeDaysAgo(370 + index),
  });
  return { ...property, servicesNeeded };
}

export async function insertProperties(writer) {
  for (const [index, row] of readTable('properties').entries()) {
    writer.propertyByTitle.set(row.title, await insertProperty(writer, row, index));
  }
  for (const { propertyTitle, cohostKey } of HIDDEN_COHOSTS) {
    await writer.insertRow('property_hidden_cohosts', {
      propertyId: writer.propertyByTitle.get(propertyTitle).id,
      cohostId: writer.cohostByKey.get(cohostKey).id,
    });
  }
}

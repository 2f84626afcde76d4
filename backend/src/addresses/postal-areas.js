import region from '../generated/region.json';

export const REGION_STATE_CODE = 'PA';

const KILOMETERS_PER_DEGREE = { lat: 111, lng: 84 }; // at 41° north
const MAX_ADJACENT_DISTANCE_KM = 10;

const TOWN_BY_ID = new Map(region.towns.map((town) => [town.id, town]));

const buildArea = (zipEntries) => ({
  town: TOWN_BY_ID.get(zipEntries[0].townId),
  counties: [...new Set(zipEntries.flatMap((entry) => entry.counties))],
  mayBeOutsideRegion: zipEntries.some((entry) => entry.mayBeOutsideRegion),
  isMostlyOutsideRegion: zipEntries.every((entry) => entry.isMostlyOutsideRegion),
});

export const AREA_BY_ZIP = new Map(region.zips.map((entry) => [entry.zip, buildArea([entry])]));

export const AREA_BY_TOWN_ID = new Map(
  region.towns.map(({ id }) => [id, buildArea(region.zips.filter(({ townId }) => townId === id))]),
);

/** Mail for a village often goes through the next town's ZIP, as in "Marshalls Creek 18302". */
export function areAreasAdjacent(firstArea, secondArea) {
  const distanceKm = Math.hypot(
    (firstArea.town.lat - secondArea.town.lat) * KILOMETERS_PER_DEGREE.lat,
    (firstArea.town.lng - secondArea.town.lng) * KILOMETERS_PER_DEGREE.lng,
  );
  return (
    distanceKm <= MAX_ADJACENT_DISTANCE_KM &&
    firstArea.counties[0] === secondArea.counties[0] &&
    firstArea.isMostlyOutsideRegion === secondArea.isMostlyOutsideRegion
  );
}

// The editor's rules for the county and the map point of a resolved address.
import { County } from '../../generated/api-enums';
import { CreatePropertyLimits } from '../../generated/api-limits';
import { formatCounty } from '../region/regionData';

export const ANOTHER_COUNTY = 'another';
export const OUTSIDE_REGION_REASON = 'Outside our current area';

/** Without a `resolution`, as when offline, any county is possible. */
export function listCountyOptions(resolution) {
  const { counties = Object.values(County), mayBeOutsideRegion = true } = resolution ?? {};
  const options = counties.map((county) => ({ value: county, label: formatCounty(county) }));
  return mayBeOutsideRegion
    ? [...options, { value: ANOTHER_COUNTY, label: 'Another county' }]
    : options;
}

/** An edit within the same town keeps the confirmed county and the dragged point. */
export function reconcileLocation(location, resolution) {
  const { townId, counties, isCountyConfirmationRequired } = resolution;
  const isSameTown = location.townId === townId;
  const isCountyKept =
    (isSameTown || location.townId === null) &&
    listCountyOptions(resolution).some((option) => option.value === location.county);
  const defaultCounty = isCountyConfirmationRequired ? ANOTHER_COUNTY : counties[0];
  const { lat, lng } = isSameTown ? location : resolution;
  return { townId, county: isCountyKept ? location.county : defaultCounty, lat, lng };
}

const clampValue = (value, { minimum, maximum }) => Math.min(Math.max(value, minimum), maximum);

export const clampPoint = ({ lat, lng }) => ({
  lat: clampValue(lat, CreatePropertyLimits.lat),
  lng: clampValue(lng, CreatePropertyLimits.lng),
});

// Conversions between a property, the editor's values and request bodies.
import { LocationPrecision, PropertyTier } from '../../generated/api-enums';
import { pickChanges, pickFields } from '../form/objectFields';

const LOCATION_FIELDS = ['addressLine', 'townId', 'county', 'lat', 'lng'];

export const DEFAULT_DETAILS = {
  title: '',
  addressLine: '',
  townId: null,
  county: null,
  lat: null,
  lng: null,
  bedrooms: 3,
  baths: 2,
  sleeps: 6,
  tier: PropertyTier.STANDARD,
  listingUrl: null,
  brief: '',
  servicesNeeded: [],
  revenue12m: null,
  occupancyPct: null,
};

export const DEFAULT_PRIVACY = {
  isPrivate: false,
  locationPrecision: LocationPrecision.TOWN,
  hiddenCohosts: [],
  isHiddenFromNewCohosts: false,
};

export const pickDetails = (source) => pickFields(source, Object.keys(DEFAULT_DETAILS));

export const pickPrivacy = (source) => pickFields(source, Object.keys(DEFAULT_PRIVACY));

/**
 * Sending only what changed keeps a stale form from undoing an edit made on another device.
 * A new address carries its county and point, which the server would otherwise default.
 */
export function pickDetailChanges(initialValues, values) {
  const changes = pickChanges(initialValues, pickDetails(values));
  return 'addressLine' in changes
    ? { ...changes, ...pickFields(values, LOCATION_FIELDS) }
    : changes;
}

/** The server derives the town, and the parts of the location that are null. */
export function toPropertyBody(values) {
  const { townId, county, lat, lng, hiddenCohosts, ...body } = values;
  return {
    ...body,
    county: county ?? undefined,
    lat: lat ?? undefined,
    lng: lng ?? undefined,
    hiddenCohostIds: hiddenCohosts?.map((cohost) => cohost.id),
  };
}

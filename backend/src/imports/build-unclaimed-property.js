import { parseAddressLine } from '../addresses/parse-address-line';
import { resolveLocation } from '../addresses/resolve-address';
import { PropertyTier } from '../common/enums';
import { ErrorCode } from '../common/errors/error-code';

const MISSING_STREET_ERROR = {
  code: ErrorCode.ADDRESS_INCOMPLETE,
  field: 'addressLine',
  message: 'addressLine has no street',
  reason: 'Add the house number and street, so that the owner can find this property.',
};

/** Returns `{ record }` to insert, or `{ error }` with the options of InvalidFieldException. */
export function buildUnclaimedProperty({
  title,
  addressLine,
  county,
  bedrooms,
  baths,
  sleeps,
  tier = PropertyTier.STANDARD,
  listingUrl,
}) {
  const address = parseAddressLine(addressLine);
  const { location, error } = resolveLocation(address, county);
  if (error || !address.street) {
    return { error: error ?? MISSING_STREET_ERROR };
  }
  const addressKey = `${location.townId}/${address.street}`;
  return {
    record: {
      addressKey,
      title,
      addressLine,
      bedrooms,
      baths,
      sleeps,
      tier,
      listingUrl,
      ...location,
    },
  };
}

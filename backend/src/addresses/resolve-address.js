// A refusal is returned as `{ error }`, the options of InvalidFieldException, so that an import
// can collect one for each row.
import { County } from '../common/enums';
import { ErrorCode } from '../common/errors/error-code';
import { AREA_BY_TOWN_ID, AREA_BY_ZIP, areAreasAdjacent, REGION_STATE_CODE } from './postal-areas';

const createRefusal = (error) => ({ error: { field: 'addressLine', ...error } });

const createOutsideRefusal = (parameter) =>
  createRefusal({
    code: ErrorCode.ADDRESS_OUTSIDE_REGION,
    message: `${parameter} is outside the region`,
    reason: 'Outside our current area',
  });

function createMismatchRefusal({ zip, town }, zipArea) {
  const mismatch = zipArea ? `is in ${zipArea.town.name}, not` : 'isn’t in';
  return createRefusal({
    message: `zip=${zip} does not match town=${town.name}`,
    reason: `ZIP code ${zip} ${mismatch} ${town.name}, PA. Check the town and the ZIP code.`,
  });
}

function resolveZip({ zip, town }) {
  const zipArea = AREA_BY_ZIP.get(zip);
  const townArea = AREA_BY_TOWN_ID.get(town?.id);
  if (!zipArea) {
    return townArea && !townArea.isMostlyOutsideRegion
      ? createMismatchRefusal({ zip, town })
      : createOutsideRefusal(`zip=${zip}`);
  }
  if (!town || town.id === zipArea.town.id) {
    return { area: zipArea };
  }
  if (townArea && areAreasAdjacent(zipArea, townArea)) {
    return {
      area: zipArea,
      notice: `ZIP code ${zip} is in ${zipArea.town.name}, so the property is listed there. For ${town.name}, use ${townArea.town.zips[0]}.`,
    };
  }
  return createMismatchRefusal({ zip, town }, zipArea);
}

/**
 * @param {object} address A result of parseAddressLine.
 * @returns {{ area?: object, notice?: string, error?: object }}
 */
export function resolveArea({ zip, town, county, stateCode = REGION_STATE_CODE }) {
  if (stateCode !== REGION_STATE_CODE) {
    return createOutsideRefusal(`stateCode=${stateCode}`);
  }
  if (county && !Object.values(County).includes(county)) {
    return createOutsideRefusal(`county=${county}`);
  }
  if (zip) {
    return resolveZip({ zip, town });
  }
  if (town) {
    return town.id
      ? { area: AREA_BY_TOWN_ID.get(town.id) }
      : createOutsideRefusal(`town=${town.name}`);
  }
  return createRefusal({
    code: ErrorCode.ADDRESS_INCOMPLETE,
    message: 'addressLine has no ZIP code and no known town',
    reason: 'We couldn’t find a town in this address. Add the town or the ZIP code.',
  });
}

/**
 * @param {object} address A result of parseAddressLine.
 * @param {string|null} [selectedCounty] Overrides a county written in the address.
 * @returns {{ location?: { townId: string, county: string, lat: number, lng: number }, error?: object }}
 */
export function resolveLocation(address, selectedCounty) {
  const { area, error } = resolveArea(address);
  if (error) {
    return { error };
  }
  const { town, counties } = area;
  const county = selectedCounty ?? address.county;
  if (county && !counties.includes(county)) {
    return createRefusal({
      field: 'county',
      message: `county=${county} is not among counties=${counties} of townId=${town.id}`,
      reason: `This address isn’t in ${county} County. Choose ${counties.join(' or ')} County.`,
    });
  }
  if (!county && area.isMostlyOutsideRegion) {
    return createRefusal({
      field: 'county',
      code: ErrorCode.COUNTY_CONFIRMATION_REQUIRED,
      message: `county is required because townId=${town.id} is mostly outside the region`,
      reason: `Most of ${town.name} is outside our current area. Confirm that the property is in ${counties.join(' or ')} County.`,
    });
  }
  return {
    location: { townId: town.id, county: county ?? counties[0], lat: town.lat, lng: town.lng },
  };
}

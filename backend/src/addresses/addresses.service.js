import { Injectable } from '@nestjs/common';
import { InvalidFieldException } from '../common/errors/api-exceptions';
import { parseAddressLine } from './parse-address-line';
import { resolveArea, resolveLocation } from './resolve-address';

@Injectable()
export class AddressesService {
  resolveAddress({ addressLine }) {
    const { area, notice = null, error } = resolveArea(parseAddressLine(addressLine));
    if (error) {
      throw new InvalidFieldException(error);
    }
    return {
      townId: area.town.id,
      townName: area.town.name,
      counties: area.counties,
      mayBeOutsideRegion: area.mayBeOutsideRegion,
      isCountyConfirmationRequired: area.isMostlyOutsideRegion,
      lat: area.town.lat,
      lng: area.town.lng,
      notice,
    };
  }

  /**
   * Without `county`, uses the likeliest one. Throws a field error on `addressLine` or `county`.
   *
   * @returns {{ townId: string, county: string, lat: number, lng: number }}
   */
  resolvePropertyLocation({ addressLine, county }) {
    const { location, error } = resolveLocation(parseAddressLine(addressLine), county);
    if (error) {
      throw new InvalidFieldException(error);
    }
    return location;
  }
}

import { randomUUID } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { AddressesService } from '../addresses/addresses.service';
import { PropertyAccessDeniedException } from '../common/errors/api-exceptions';
import { omitUndefined } from '../common/omit-undefined';
import { buildPage } from '../common/pagination';
import { PhotosService } from '../photos/photos.service';
import { assertValidBrief } from './brief/brief-check';
import { LocationPrecision, PropertyStatus } from './dto/property-enums';
import { PropertiesRepository } from './properties.repository';
import { assertCompleteForStatus, assertValidTransition } from './property-status';
import { PropertyMapper } from './property.mapper';

const PROPERTY_DEFAULTS = {
  brief: '',
  servicesNeeded: [],
  isPrivate: false,
  locationPrecision: LocationPrecision.TOWN,
  hiddenCohostIds: [],
  isHiddenFromNewCohosts: false,
};

/** A write checks the row that it stored; a refusal rolls back the request's transaction. */
@Injectable()
@Dependencies(PropertiesRepository, PropertyMapper, AddressesService, PhotosService)
export class PropertiesService {
  constructor(propertiesRepository, propertyMapper, addressesService, photosService) {
    this.propertiesRepository = propertiesRepository;
    this.propertyMapper = propertyMapper;
    this.addressesService = addressesService;
    this.photosService = photosService;
  }

  async listProperties(user, pageQueryDto) {
    const rows = await this.propertiesRepository.listProperties(user.id, pageQueryDto);
    return buildPage(rows, {
      limit: pageQueryDto.limit,
      getSortKey: (row) => [row.createdAt, row.id],
      toItem: (row) => this.propertyMapper.toProperty(row, user.id),
    });
  }

  async getProperty(user, propertyId) {
    const row = await this.propertiesRepository.findProperty(propertyId);
    if (!row) {
      throw new PropertyAccessDeniedException();
    }
    return this.propertyMapper.toProperty(row, user.id);
  }

  /** Serializes writes to one property by its owner or staff, and returns its row. */
  async lockProperty(propertyId) {
    if (!(await this.propertiesRepository.lockProperty(propertyId))) {
      throw new PropertyAccessDeniedException();
    }
    return this.propertiesRepository.findProperty(propertyId);
  }

  async lockOwnProperty(user, propertyId) {
    const row = await this.lockProperty(propertyId);
    if (row.ownerId !== user.id) {
      throw new PropertyAccessDeniedException();
    }
    return row;
  }

  async createProperty(user, createPropertyDto) {
    const values = {
      id: randomUUID(),
      ...PROPERTY_DEFAULTS,
      ...this.addressesService.resolvePropertyLocation(createPropertyDto),
      ...omitUndefined(createPropertyDto),
    };
    if (!(await this.propertiesRepository.insertProperty(values))) {
      throw new PropertyAccessDeniedException();
    }
    await this.propertiesRepository.updatePrivacy(values.id, values);

    const property = await this.getProperty(user, values.id);
    assertValidBrief(property);
    return property;
  }

  async updateProperty(user, propertyId, updatePropertyDto) {
    const row = await this.lockProperty(propertyId);
    await this.propertiesRepository.updateDetails({
      ...row,
      ...this.resolveLocationChange(row, updatePropertyDto),
      ...omitUndefined(updatePropertyDto),
    });

    const property = await this.getProperty(user, propertyId);
    assertCompleteForStatus(property, property.status);
    assertValidBrief(property);
    return property;
  }

  /** An edit within the same town keeps the confirmed county and the dragged map point. */
  resolveLocationChange(row, { addressLine = row.addressLine, county }) {
    if (addressLine === row.addressLine && (county ?? row.county) === row.county) {
      return {};
    }
    const { townId, counties } = this.addressesService.resolveAddress({ addressLine });
    const isSameTown = townId === row.townId;
    const confirmedCounty = isSameTown && counties.includes(row.county) ? row.county : undefined;
    const location = this.addressesService.resolvePropertyLocation({
      addressLine,
      county: county ?? confirmedCounty,
    });
    return isSameTown ? { county: location.county } : location;
  }

  async setPropertyStatus(user, propertyId, { status }) {
    const row = await this.lockOwnProperty(user, propertyId);
    if (status !== row.status) {
      assertValidTransition(row, status);
      if (status === PropertyStatus.SEEKING) {
        assertValidBrief(row);
      }
      await this.propertiesRepository.updateStatus(propertyId, status);
    }
    return this.getProperty(user, propertyId);
  }

  async deleteProperty(propertyId) {
    const photoIds = await this.propertiesRepository.deleteProperty(propertyId);
    this.photosService.deleteFilesAfterCommit(photoIds);
  }
}

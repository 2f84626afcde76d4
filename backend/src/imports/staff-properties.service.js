import { Dependencies, Injectable } from '@nestjs/common';
import { InvalidFieldException } from '../common/errors/api-exceptions';
import { buildUnclaimedProperty } from './build-unclaimed-property';
import { importCsv } from './csv/import-csv';
import { ImportAction } from './dto/import-result.dto';
import { PROPERTY_FORMAT } from './property-format';
import { StaffPropertiesRepository } from './staff-properties.repository';

const toActionByKey = (newAddresses) =>
  new Map(newAddresses.map(({ addressKey }) => [addressKey, ImportAction.CREATE]));

@Injectable()
@Dependencies(StaffPropertiesRepository)
export class StaffPropertiesService {
  constructor(staffPropertiesRepository) {
    this.staffPropertiesRepository = staffPropertiesRepository;
  }

  async createProperty(createUnclaimedPropertyDto) {
    const { record, error } = buildUnclaimedProperty(createUnclaimedPropertyDto);
    if (error) {
      throw new InvalidFieldException(error);
    }
    const [newAddress] = await this.staffPropertiesRepository.insertProperties([record]);
    if (!newAddress) {
      throw new InvalidFieldException({
        field: 'addressLine',
        message: 'addressLine matches a row of imported_addresses',
        reason: 'The team has already added this address.',
      });
    }
    const { title, addressLine, townId, county } = record;
    return { id: newAddress.propertyId, title, addressLine, townId, county };
  }

  importProperties(buffer, { dryRun }) {
    return importCsv(buffer, {
      format: PROPERTY_FORMAT,
      isDryRun: dryRun,
      previewRecords: (properties) =>
        this.staffPropertiesRepository
          .listNewAddresses(properties.map(({ addressKey }) => addressKey))
          .then(toActionByKey),
      saveRecords: (properties) =>
        this.staffPropertiesRepository.insertProperties(properties).then(toActionByKey),
    });
  }
}

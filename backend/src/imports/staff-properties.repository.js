import { Dependencies, Injectable } from '@nestjs/common';
import { DatabaseService } from '../database/database.service';

@Injectable()
@Dependencies(DatabaseService)
export class StaffPropertiesRepository {
  constructor(database) {
    this.database = database;
  }

  listNewAddresses(addressKeys) {
    return this.database.queryRows(
      `SELECT unnest($1::text[]) AS address_key
       EXCEPT
       SELECT address_key FROM imported_addresses WHERE address_key = ANY ($1)`,
      [addressKeys],
    );
  }

  /** Returns a row for each property whose address was new. */
  insertProperties(properties) {
    return this.database.queryRows(
      'SELECT address_key, property_id FROM insert_unclaimed_properties($1)',
      [JSON.stringify(properties)],
    );
  }
}

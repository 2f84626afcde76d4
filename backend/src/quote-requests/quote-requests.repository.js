import { Dependencies, Injectable } from '@nestjs/common';
import { DatabaseService } from '../database/database.service';

@Injectable()
@Dependencies(DatabaseService)
export class QuoteRequestsRepository {
  constructor(database) {
    this.database = database;
  }

  createQuoteRequest({ propertyId, cohostId, note }) {
    return this.database.queryRow(
      `SELECT id, cohost_id, property_id, conversation_id, note, created_at
       FROM create_quote_request($1, $2, $3)`,
      [propertyId, cohostId, note],
    );
  }
}

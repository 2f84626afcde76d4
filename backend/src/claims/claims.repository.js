import { Dependencies, Injectable } from '@nestjs/common';
import { decodeCursor } from '../common/pagination';
import { DatabaseService } from '../database/database.service';

const CLAIM_COLUMNS =
  'id, property_id, title, address_line, note, status, reject_reason, submitted_at';

@Injectable()
@Dependencies(DatabaseService)
export class ClaimsRepository {
  constructor(database) {
    this.database = database;
  }

  searchUnclaimedProperties(addressQuery, { cursor, limit }) {
    return this.database.queryRows(
      `SELECT id, title, address_line, town_id, county,
              id NOT IN (SELECT property_id FROM own_claims WHERE status = 'pending') AS can_claim
       FROM search_unclaimed_properties($1, $2, $3)
       ORDER BY address_line, id`,
      [addressQuery, ...decodeCursor(cursor, 1), limit + 1],
    );
  }

  insertClaim({ propertyId, note }) {
    return this.database.queryRow('SELECT create_claim($1, $2) AS id', [propertyId, note]);
  }

  findOwnClaim(claimId) {
    return this.database.queryRow(`SELECT ${CLAIM_COLUMNS} FROM own_claims WHERE id = $1`, [
      claimId,
    ]);
  }

  listOwnClaims({ cursor, limit }) {
    return this.database.queryRows(
      `SELECT ${CLAIM_COLUMNS} FROM own_claims
       WHERE $1::timestamptz IS NULL OR (submitted_at, id) < ($1, $2::uuid)
       ORDER BY submitted_at DESC, id DESC
       LIMIT $3`,
      [...decodeCursor(cursor, 2), limit + 1],
    );
  }
}

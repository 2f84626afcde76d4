import { Dependencies, Injectable } from '@nestjs/common';
import { decodeCursor } from '../common/pagination';
import { DatabaseService } from '../database/database.service';
import { CARD_COLUMNS } from './property-card.mapper';

@Injectable()
@Dependencies(DatabaseService)
export class CardsRepository {
  constructor(database) {
    this.database = database;
  }

  listCards({ townId, county, services, cursor, limit }) {
    return this.database.queryRows(
      `SELECT ${CARD_COLUMNS} FROM list_seeking_cards($1, $2, $3, $4, $5, $6) AS card`,
      [townId, county, services, ...decodeCursor(cursor, 2), limit + 1],
    );
  }

  findCard(propertyId) {
    return this.database.queryRow(
      `SELECT ${CARD_COLUMNS},
              (SELECT reason FROM get_pitch_refusal($1)) AS pitch_refusal_reason,
              (SELECT id FROM own_conversations WHERE property_id = $1) AS conversation_id,
              EXISTS (
                SELECT FROM properties
                WHERE id = $1 AND revealed_to_cohost_id = (SELECT current_cohost_id())
              ) AS is_revealed
       FROM property_cards AS card
       WHERE card.property_id = $1`,
      [propertyId],
    );
  }

  /** Projects the current user's own property, with the given settings in place of saved ones. */
  findCardPreview(propertyId, { isPrivate, locationPrecision }) {
    return this.database.queryRow(
      // Without MATERIALIZED, each column of the card would rebuild the row from JSON.
      `WITH preview AS MATERIALIZED (
         SELECT jsonb_populate_record(NULL::properties, to_jsonb(saved) || $2::jsonb) AS property,
                owner.display_name
         FROM own_properties AS saved
         JOIN users AS owner ON owner.id = saved.owner_id
         WHERE saved.id = $1
       )
       SELECT ${CARD_COLUMNS} FROM preview, project_property_card(property, display_name) AS card`,
      [
        propertyId,
        JSON.stringify({ is_private: isPrivate, location_precision: locationPrecision }),
      ],
    );
  }
}

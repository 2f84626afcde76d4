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
      `SELECT ${CARD_COLUMNS}
       FROM property_cards AS card
       WHERE card.property_id = ANY (ARRAY(SELECT list_seeking_card_ids($1, $2, $3, $4, $5, $6)))
       ORDER BY card.published_at DESC, card.property_id DESC`,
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
      `SELECT ${CARD_COLUMNS}
       FROM own_properties AS property
       JOIN users AS owner ON owner.id = property.owner_id
       CROSS JOIN LATERAL project_property_card(
         jsonb_populate_record(NULL::properties, to_jsonb(property) || $2::jsonb),
         owner.display_name
       ) AS card
       WHERE property.id = $1`,
      [
        propertyId,
        JSON.stringify({ is_private: isPrivate, location_precision: locationPrecision }),
      ],
    );
  }
}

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

  /** A county-only card has no town_id, and appears under every town of its county. */
  listCards({ townId, county, services, cursor, limit }) {
    return this.database.queryRows(
      `SELECT ${CARD_COLUMNS}
       FROM property_cards AS card
       WHERE card.is_seeking
         AND ($1::text IS NULL
              OR card.town_id = $1
              OR (card.town_id IS NULL AND card.county = (SELECT county FROM towns WHERE id = $1)))
         AND ($2::text IS NULL OR card.county = $2)
         AND (cardinality($3::text[]) = 0 OR card.services_needed && $3)
         AND ($4::timestamptz IS NULL OR (card.published_at, card.property_id) < ($4, $5::uuid))
       ORDER BY card.published_at DESC, card.property_id DESC
       LIMIT $6`,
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

import { Dependencies, Injectable } from '@nestjs/common';
import { CARD_COLUMNS } from '../cards/property-card.mapper';
import { decodeCursor } from '../common/pagination';
import { DatabaseService } from '../database/database.service';
import { PITCH_COLUMNS } from '../pitches/pitch.mapper';

const LEAD_COLUMNS = `
  lead.property_id AS lead_property_id, lead.stage, lead.has_card, lead.fit_score,
  lead.shared_service_count, lead.town_points, lead.service_points, lead.capacity_points,
  lead.insurance_points, lead.is_quote_requested, lead.conversation_id, lead.remind_at,
  (lead.remind_at <= now()) IS TRUE AS is_reminder_due,
  (SELECT current_cohost_id()) AS cohost_id,
  get_pitch_refusal_reason(lead.refusal_code) AS refusal_reason,
  ${CARD_COLUMNS}, ${PITCH_COLUMNS}`;

// LIMIT makes the card an index lookup per lead; a plain join would project every visible card.
const LEAD_JOINS = `
  LEFT JOIN LATERAL (
    SELECT * FROM property_cards WHERE property_id = lead.property_id LIMIT 1
  ) AS card ON true
  LEFT JOIN pitches AS pitch ON pitch.id = lead.open_pitch_id`;

@Injectable()
@Dependencies(DatabaseService)
export class LeadsRepository {
  constructor(database) {
    this.database = database;
  }

  /**
   * Orders by fit, then newest search. Won and lost leads follow the others, and leads without a
   * card come last. The counts share the statement so that the cards are scored once, and an empty
   * page is one row without a lead.
   */
  async listLeads({ stage, canPitch, cursor, limit }) {
    const rows = await this.database.queryRows(
      `WITH all_leads AS (
         SELECT *,
                CASE WHEN NOT has_card THEN -1
                     WHEN stage IN ('won', 'lost') THEN fit_score
                     ELSE fit_score + 101
                END AS sort_score,
                coalesce(published_at, 'epoch') AS sort_time
         FROM own_leads
       ), counts AS (
         SELECT count(*) AS all,
                count(*) FILTER (WHERE stage = 'new') AS new,
                count(*) FILTER (WHERE stage = 'pitched') AS pitched,
                count(*) FILTER (WHERE stage = 'in_talks') AS in_talks,
                count(*) FILTER (WHERE stage = 'won') AS won,
                count(*) FILTER (WHERE stage = 'lost') AS lost
         FROM all_leads
       ), page AS (
         SELECT * FROM all_leads
         WHERE ($1::text IS NULL OR stage = $1)
           AND (NOT $2 OR refusal_code IS NULL)
           AND ($3::integer IS NULL
                OR (sort_score, sort_time, property_id) < ($3, $4::timestamptz, $5::uuid))
         ORDER BY sort_score DESC, sort_time DESC, property_id DESC
         LIMIT $6
       )
       SELECT to_json(counts) AS stage_counts, lead.sort_score, lead.sort_time, ${LEAD_COLUMNS}
       FROM counts LEFT JOIN page AS lead ON true ${LEAD_JOINS}
       ORDER BY lead.sort_score DESC, lead.sort_time DESC, lead.property_id DESC`,
      [stage, canPitch, ...decodeCursor(cursor, 3), limit + 1],
    );
    return { rows: rows.filter((row) => row.leadPropertyId), stageCounts: rows[0].stageCounts };
  }

  listReminders({ cursor, limit }) {
    return this.database.queryRows(
      `SELECT ${LEAD_COLUMNS}
       FROM own_leads AS lead ${LEAD_JOINS}
       WHERE lead.remind_at IS NOT NULL
         AND ($1::timestamptz IS NULL OR (lead.remind_at, lead.property_id) > ($1, $2::uuid))
       ORDER BY lead.remind_at, lead.property_id
       LIMIT $3`,
      [...decodeCursor(cursor, 2), limit + 1],
    );
  }

  findLead(propertyId) {
    return this.database.queryRow(
      `SELECT ${LEAD_COLUMNS} FROM own_leads AS lead ${LEAD_JOINS} WHERE lead.property_id = $1`,
      [propertyId],
    );
  }

  async updateLead(propertyId, { stage, remindAt }) {
    await this.database.queryRows('SELECT update_lead($1, $2, $3, $4)', [
      propertyId,
      stage,
      remindAt !== undefined,
      remindAt,
    ]);
  }
}

import { Dependencies, Injectable } from '@nestjs/common';
import { COHOST_SUMMARY_COLUMNS } from '../cohosts/cohost-summary.mapper';
import { decodeCursor } from '../common/pagination';
import { DatabaseService } from '../database/database.service';
import { PitchAction } from './pitch-transitions';
import { PITCH_COLUMNS } from './pitch.mapper';

const SQL_BY_ACTION = {
  [PitchAction.READ]: 'SELECT mark_pitch_read($1)',
  [PitchAction.DECLINED]: 'SELECT decline_pitch($1)',
  [PitchAction.ACCEPTED]: 'SELECT accept_pitch($1)',
  [PitchAction.WITHDRAWN]: 'SELECT withdraw_pitch($1)',
};

@Injectable()
@Dependencies(DatabaseService)
export class PitchesRepository {
  constructor(database) {
    this.database = database;
  }

  createPitch(pitch) {
    return this.database.queryRow(
      `SELECT ${PITCH_COLUMNS} FROM create_pitch($1, $2, $3, $4, $5, $6, $7, $8, $9, $10) AS pitch`,
      [
        pitch.propertyId,
        pitch.body,
        pitch.services,
        pitch.feeModel,
        pitch.feeValue,
        pitch.availableFrom,
        pitch.setupFee,
        pitch.noticeDays,
        pitch.isCleaningBilledSeparately,
        pitch.estimatedMonthlyHours,
      ],
    );
  }

  findPitch(pitchId) {
    return this.database.queryRow(
      `SELECT ${PITCH_COLUMNS},
              CASE WHEN cohost_id = current_cohost_id() THEN 'cohost' ELSE 'owner' END AS viewer_role
       FROM pitches AS pitch WHERE id = $1`,
      [pitchId],
    );
  }

  async applyAction(pitchId, action) {
    await this.database.queryRows(SQL_BY_ACTION[action], [pitchId]);
  }

  findOwnProperty(propertyId) {
    return this.database.queryRow(
      `SELECT id, title, status = 'seeking' AS is_seeking, is_private, services_needed, revenue_12m
       FROM own_properties WHERE id = $1`,
      [propertyId],
    );
  }

  /** Open pitches come first. A revenue of 0 is a rental with no history, so it counts as missing. */
  listReceivedPitches(property, { cursor, limit }) {
    return this.database.queryRows(
      `WITH priced_pitches AS (
         SELECT *, CASE fee_model
                     WHEN 'percent' THEN round(fee_value * nullif($2::numeric, 0) / 100, 2)
                     WHEN 'flat' THEN fee_value * 12
                     WHEN 'hourly' THEN round(fee_value * estimated_monthly_hours * 12, 2)
                   END AS estimated_yearly_cost
         FROM pitches WHERE property_id = $1
       ), open_costs AS (
         SELECT min(estimated_yearly_cost) AS lowest, max(estimated_yearly_cost) AS highest
         FROM priced_pitches WHERE is_open
       )
       SELECT ${PITCH_COLUMNS}, ${COHOST_SUMMARY_COLUMNS},
              cohost.status = 'approved' AS is_cohost_listed,
              estimated_yearly_cost,
              CASE
                WHEN estimated_yearly_cost IS NOT NULL THEN NULL
                WHEN pitch.fee_model = 'percent' THEN 'revenue'
                ELSE 'monthly_hours'
              END AS missing_cost_input,
              (pitch.is_open AND estimated_yearly_cost = lowest AND lowest < highest) IS TRUE
                AS is_lowest_cost
       FROM priced_pitches AS pitch
       JOIN pitch_senders AS cohost ON cohost.id = pitch.cohost_id
       CROSS JOIN open_costs
       WHERE $3::boolean IS NULL
          OR (pitch.is_open, pitch.created_at, pitch.id) < ($3, $4::timestamptz, $5::uuid)
       ORDER BY pitch.is_open DESC, pitch.created_at DESC, pitch.id DESC
       LIMIT $6`,
      [property.id, property.revenue12m, ...decodeCursor(cursor, 3), limit + 1],
    );
  }
}

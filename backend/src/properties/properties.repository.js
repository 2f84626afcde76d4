import { Dependencies, Injectable } from '@nestjs/common';
import { decodeCursor } from '../common/pagination';
import { DatabaseService } from '../database/database.service';

const SELECT_PROPERTIES = `
  SELECT property.id, title, address_line, town_id, town.name AS town_name, property.county,
         property.lat, property.lng, bedrooms, baths, sleeps, tier, photo_ids, listing_url, brief,
         services_needed, revenue_12m, property.occupancy_pct, status, claim_status, is_private,
         location_precision, revealed_to_cohost_id, published_at, created_at,
         (SELECT owner_name FROM property_owner_names WHERE property_id = property.id),
         management.property_id IS NOT NULL AS has_management_access,
         management.owner_id, is_hidden_from_new_cohosts, hidden_cohosts, revealed_cohost,
         reveal_conversation_id, pitch_count, new_pitch_count, latest_pitch_cohosts
  FROM properties AS property
  JOIN towns AS town ON town.id = property.town_id
  LEFT JOIN property_management AS management ON management.property_id = property.id`;

const DETAIL_COLUMNS = `
  title, address_line, town_id, county, lat, lng, bedrooms, baths, sleeps, tier, listing_url,
  brief, services_needed, revenue_12m, occupancy_pct`;
const DETAIL_PLACEHOLDERS = '$2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16';

const listDetailParameters = (property) => [
  property.id,
  property.title,
  property.addressLine,
  property.townId,
  property.county,
  property.lat,
  property.lng,
  property.bedrooms,
  property.baths,
  property.sleeps,
  property.tier,
  property.listingUrl,
  property.brief,
  property.servicesNeeded,
  property.revenue12m,
  property.occupancyPct,
];

@Injectable()
@Dependencies(DatabaseService)
export class PropertiesRepository {
  constructor(database) {
    this.database = database;
  }

  listProperties(ownerId, { cursor, limit }) {
    return this.database.queryRows(
      `${SELECT_PROPERTIES}
       WHERE management.owner_id = $1
         AND ($2::timestamptz IS NULL OR (created_at, property.id) < ($2, $3::uuid))
       ORDER BY created_at DESC, property.id DESC
       LIMIT $4`,
      [ownerId, ...decodeCursor(cursor, 2), limit + 1],
    );
  }

  findProperty(propertyId) {
    return this.database.queryRow(`${SELECT_PROPERTIES} WHERE property.id = $1`, [propertyId]);
  }

  /** A row lock requires the UPDATE policy, so this returns true only for the owner and staff. */
  async lockProperty(propertyId) {
    const row = await this.database.queryRow(
      'SELECT id FROM properties WHERE id = $1 FOR NO KEY UPDATE',
      [propertyId],
    );
    return row !== undefined;
  }

  /** Returns false when `property.id` is in use. */
  async insertProperty(property) {
    const row = await this.database.queryRow(
      `INSERT INTO properties (id, ${DETAIL_COLUMNS}) VALUES ($1, ${DETAIL_PLACEHOLDERS})
       ON CONFLICT DO NOTHING RETURNING id`,
      listDetailParameters(property),
    );
    return row !== undefined;
  }

  async updateDetails(property) {
    await this.database.queryRows(
      `UPDATE properties SET (${DETAIL_COLUMNS}) = (${DETAIL_PLACEHOLDERS}) WHERE id = $1`,
      listDetailParameters(property),
    );
  }

  async updatePhotoIds(propertyId, photoIds) {
    await this.database.queryRows('UPDATE properties SET photo_ids = $2 WHERE id = $1', [
      propertyId,
      photoIds,
    ]);
  }

  async updatePrivacy(propertyId, privacy) {
    await this.database.queryRows('SELECT set_property_privacy($1, $2, $3, $4, $5)', [
      propertyId,
      privacy.isPrivate,
      privacy.locationPrecision,
      privacy.hiddenCohostIds,
      privacy.isHiddenFromNewCohosts,
    ]);
  }

  async updateStatus(propertyId, status) {
    await this.database.queryRows('SELECT set_property_status($1, $2)', [propertyId, status]);
  }

  /** Returns the id of the copy. */
  async copyProperty(propertyId) {
    const row = await this.database.queryRow('SELECT copy_property($1) AS id', [propertyId]);
    return row.id;
  }

  async closeCopiedProperty(propertyId) {
    await this.database.queryRows('SELECT close_copied_property($1)', [propertyId]);
  }

  /** Returns the ids of the deleted photos. */
  async deleteProperty(propertyId) {
    const rows = await this.database.queryRows('SELECT delete_property($1) AS id', [propertyId]);
    return rows.map((row) => row.id);
  }
}

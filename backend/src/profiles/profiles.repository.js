import { Dependencies, Injectable } from '@nestjs/common';
import { DatabaseService } from '../database/database.service';
import { OWN_PROFILE_COLUMNS } from './own-profile.mapper';

@Injectable()
@Dependencies(DatabaseService)
export class ProfilesRepository {
  constructor(database) {
    this.database = database;
  }

  findOwnProfile() {
    return this.database.queryRow(
      `SELECT ${OWN_PROFILE_COLUMNS}
       FROM cohost_profiles AS profile WHERE profile.user_id = current_user_id()`,
    );
  }

  /** Creates the current user's profile if it is missing, locks it and returns its id. */
  async lockOrCreateProfile() {
    await this.database.queryRows(
      `INSERT INTO cohost_profiles (user_id) VALUES (current_user_id())
       ON CONFLICT (user_id) DO NOTHING`,
    );
    const { id } = await this.database.queryRow(
      'SELECT id FROM cohost_profiles WHERE user_id = current_user_id() FOR NO KEY UPDATE',
    );
    return id;
  }

  async listPhotoIds(cohostId) {
    const rows = await this.database.queryRows('SELECT id FROM photos WHERE cohost_id = $1', [
      cohostId,
    ]);
    return rows.map((row) => row.id);
  }

  async updateProfile(profile) {
    await this.database.queryRows(
      `UPDATE cohost_profiles
       SET business_name = $2, about = $3, logo_photo_id = $4, experience_years = $5,
           town_ids = $6, services = $7, fee_model = $8, fee_value = $9, capacity_current = $10,
           capacity_max = $11, specialties = $12, portfolio = $13, public_rating_avg = $14,
           public_rating_count = $15, public_rating_url = $16, insurance_photo_id = $17,
           insurance_expires_on = $18, client_references = $19
       WHERE id = $1`,
      [
        profile.id,
        profile.businessName,
        profile.about,
        profile.logoPhotoId,
        profile.experienceYears,
        profile.townIds,
        profile.services,
        profile.feeModel,
        profile.feeValue,
        profile.capacityCurrent,
        profile.capacityMax,
        profile.specialties,
        JSON.stringify(profile.portfolio, ['photoId', 'title', 'note']),
        profile.publicRating?.average,
        profile.publicRating?.count,
        profile.publicRating?.url,
        profile.insurance?.photoId,
        profile.insurance?.expiresOn,
        JSON.stringify(profile.references),
      ],
    );
  }

  async submitProfile() {
    await this.database.queryRows('SELECT submit_profile()');
  }
}

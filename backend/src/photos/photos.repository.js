import { Dependencies, Injectable } from '@nestjs/common';
import { DatabaseService } from '../database/database.service';

@Injectable()
@Dependencies(DatabaseService)
export class PhotosRepository {
  constructor(database) {
    this.database = database;
  }

  findPhoto(photoId) {
    return this.database.queryRow('SELECT id FROM photos WHERE id = $1', [photoId]);
  }

  /** Returns undefined when `id` is in use. */
  insertPhoto({ id, propertyId, cohostId }) {
    return this.database.queryRow(
      `INSERT INTO photos (id, property_id, cohost_id) VALUES ($1, $2, $3)
       ON CONFLICT DO NOTHING RETURNING id`,
      [id, propertyId, cohostId],
    );
  }

  /** Returns the ids of the rows that the current user was allowed to delete. */
  async deletePhotos(photoIds) {
    const rows = await this.database.queryRows(
      'DELETE FROM photos WHERE id = ANY ($1) RETURNING id',
      [photoIds],
    );
    return rows.map((row) => row.id);
  }
}

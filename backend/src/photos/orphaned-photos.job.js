import { Dependencies, Injectable, Logger } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { PrivilegedDatabaseService } from '../database/privileged-database.service';
import { PhotoStorageService } from './photo-storage.service';

/** Deletes the files that a crash or a rollback left without a row. */
@Injectable()
@Dependencies(PrivilegedDatabaseService, PhotoStorageService)
export class OrphanedPhotosJob {
  logger = new Logger(OrphanedPhotosJob.name);

  constructor(privilegedDatabase, photoStorageService) {
    this.privilegedDatabase = privilegedDatabase;
    this.photoStorageService = photoStorageService;
  }

  @Cron(CronExpression.EVERY_DAY_AT_3AM)
  async deleteOrphanedFiles() {
    const storedIds = await this.photoStorageService.listPhotoIds();
    const candidateIds = await this.listIdsWithoutRow(storedIds);
    if (candidateIds.length === 0) {
      return;
    }
    // A server started on the wrong database would otherwise delete every photo.
    if (candidateIds.length === storedIds.length) {
      this.logger.warn('No file in STORAGE_DIRECTORY has a row at DATABASE_URL; deleted nothing');
      return;
    }
    await this.privilegedDatabase.runInTransaction(async () => {
      // An upload inserts its row before it writes files. The lock waits for uncommitted rows, and
      // delays a retry with the same id until the files are deleted.
      await this.privilegedDatabase.queryRows('LOCK TABLE photos IN SHARE MODE');
      await this.photoStorageService.deleteFiles(await this.listIdsWithoutRow(candidateIds));
    });
  }

  async listIdsWithoutRow(photoIds) {
    const rows = await this.privilegedDatabase.queryRows(
      'SELECT unnest($1::uuid[]) AS id EXCEPT SELECT id FROM photos',
      [photoIds],
    );
    return rows.map((row) => row.id);
  }
}

import { Dependencies, Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { PrivilegedDatabaseService } from '../database/privileged-database.service';
import { PhotoStorageService } from '../photos/photo-storage.service';

/** A job, because both a co-host's edit and a staff approval can end a photo's last use. */
@Injectable()
@Dependencies(PrivilegedDatabaseService, PhotoStorageService)
export class ProfilePhotoCleanupJob {
  constructor(privilegedDatabase, photoStorageService) {
    this.privilegedDatabase = privilegedDatabase;
    this.photoStorageService = photoStorageService;
  }

  /** A storage failure rolls the rows back, so that the next run retries them. */
  @Cron(CronExpression.EVERY_10_MINUTES, { waitForCompletion: true })
  deleteUnusedPhotos() {
    return this.privilegedDatabase.runInTransaction(async () => {
      const rows = await this.privilegedDatabase.queryRows(
        'SELECT id FROM delete_unused_profile_photos()',
      );
      await this.photoStorageService.deleteFiles(rows.map((row) => row.id));
    });
  }
}

import { Dependencies, Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { PrivilegedDatabaseService } from '../database/privileged-database.service';

// A batch locks its profiles, so it stays small.
const BATCH_SIZE = 50;

@Injectable()
@Dependencies(PrivilegedDatabaseService)
export class ReplyTimeJob {
  constructor(privilegedDatabase) {
    this.privilegedDatabase = privilegedDatabase;
  }

  @Cron(CronExpression.EVERY_HOUR, { waitForCompletion: true })
  async refreshReplyTimes() {
    let batch;
    do {
      batch = await this.privilegedDatabase.queryRow(
        'SELECT refresh_reply_times($1) AS cohost_count',
        [BATCH_SIZE],
      );
    } while (batch.cohostCount === BATCH_SIZE);
  }
}

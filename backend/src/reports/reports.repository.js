import { Dependencies, Injectable } from '@nestjs/common';
import { DatabaseService } from '../database/database.service';

@Injectable()
@Dependencies(DatabaseService)
export class ReportsRepository {
  constructor(database) {
    this.database = database;
  }

  insertReport({ targetType, targetId, category, note }) {
    return this.database.queryRow(
      `SELECT id, target_type, target_id, category, note, submitted_at
       FROM create_report($1, $2, $3, $4)`,
      [targetType, targetId, category, note],
    );
  }
}

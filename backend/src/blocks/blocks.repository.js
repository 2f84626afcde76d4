import { Dependencies, Injectable } from '@nestjs/common';
import { decodeCursor } from '../common/pagination';
import { DatabaseService } from '../database/database.service';

const BLOCK_COLUMNS = 'id, blocker_role, cohost_id, property_id, name, property_label, created_at';

@Injectable()
@Dependencies(DatabaseService)
export class BlocksRepository {
  constructor(database) {
    this.database = database;
  }

  listBlocks({ cursor, limit }) {
    return this.database.queryRows(
      `SELECT ${BLOCK_COLUMNS} FROM own_blocks
       WHERE $1::timestamptz IS NULL OR (created_at, id) < ($1, $2::uuid)
       ORDER BY created_at DESC, id DESC
       LIMIT $3`,
      [...decodeCursor(cursor, 2), limit + 1],
    );
  }

  findBlock(blockId) {
    return this.database.queryRow(`SELECT ${BLOCK_COLUMNS} FROM own_blocks WHERE id = $1`, [
      blockId,
    ]);
  }

  blockCohost(cohostId) {
    return this.database.queryRow('SELECT block_cohost($1) AS id', [cohostId]);
  }

  blockPropertyOwner(propertyId) {
    return this.database.queryRow('SELECT block_property_owner($1) AS id', [propertyId]);
  }

  async deleteBlock(blockId) {
    await this.database.queryRows('SELECT delete_block($1)', [blockId]);
  }
}

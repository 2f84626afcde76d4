import { Global, Module } from '@nestjs/common';
import { DatabaseService } from './database.service';
import { IdempotencyRepository } from './idempotency.repository';
import { PrivilegedDatabaseService } from './privileged-database.service';

@Global()
@Module({
  providers: [DatabaseService, PrivilegedDatabaseService, IdempotencyRepository],
  exports: [DatabaseService, PrivilegedDatabaseService, IdempotencyRepository],
})
export class DatabaseModule {}

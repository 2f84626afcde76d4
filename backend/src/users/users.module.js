import { Module } from '@nestjs/common';
import { PhotosModule } from '../photos/photos.module';
import { AccountDeletionService } from './account-deletion.service';
import { UsersController } from './users.controller';
import { UsersRepository } from './users.repository';
import { UsersService } from './users.service';

@Module({
  imports: [PhotosModule],
  controllers: [UsersController],
  providers: [UsersService, AccountDeletionService, UsersRepository],
  exports: [UsersService],
})
export class UsersModule {}

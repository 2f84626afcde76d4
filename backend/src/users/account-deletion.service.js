import { Dependencies, Injectable } from '@nestjs/common';
import { DatabaseService } from '../database/database.service';
import { PhotosService } from '../photos/photos.service';
import { RealtimeGateway } from '../realtime/realtime.gateway';
import { UsersRepository } from './users.repository';

@Injectable()
@Dependencies(UsersRepository, PhotosService, RealtimeGateway, DatabaseService)
export class AccountDeletionService {
  constructor(usersRepository, photosService, realtimeGateway, database) {
    this.usersRepository = usersRepository;
    this.photosService = photosService;
    this.realtimeGateway = realtimeGateway;
    this.database = database;
  }

  async deleteAccount(user) {
    const photoIds = await this.usersRepository.deleteCurrentUser();
    this.database.runAfterCommit(() => this.realtimeGateway.disconnectUser(user.id));
    this.photosService.deleteFilesAfterCommit(photoIds);
  }
}

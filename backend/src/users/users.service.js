import { Dependencies, Injectable } from '@nestjs/common';
import { omitUndefined } from '../common/omit-undefined';
import { UsersRepository } from './users.repository';

@Injectable()
@Dependencies(UsersRepository)
export class UsersService {
  constructor(usersRepository) {
    this.usersRepository = usersRepository;
  }

  getCurrentUser() {
    return this.usersRepository.findCurrentUser();
  }

  async updateCurrentUser(updateUserDto) {
    const settings = await this.usersRepository.lockSettings();
    await this.usersRepository.updateSettings({ ...settings, ...omitUndefined(updateUserDto) });
    return this.getCurrentUser();
  }
}

import { Dependencies, Injectable } from '@nestjs/common';
import { buildPage } from '../common/pagination';
import { PUSH_SERVICE } from '../external-services.module';
import { NotificationsRepository } from './notifications.repository';

@Injectable()
@Dependencies(NotificationsRepository, PUSH_SERVICE)
export class NotificationsService {
  constructor(notificationsRepository, pushService) {
    this.notificationsRepository = notificationsRepository;
    this.pushService = pushService;
  }

  async listUnreadNotifications(pageQueryDto) {
    const rows = await this.notificationsRepository.listUnreadNotifications(pageQueryDto);
    return buildPage(rows, {
      limit: pageQueryDto.limit,
      getSortKey: (row) => [row.createdAt, row.id],
    });
  }

  markNotificationsRead({ path }) {
    return this.notificationsRepository.markNotificationsRead(path);
  }

  registerPushToken({ token }) {
    return this.pushService.register(token);
  }
}

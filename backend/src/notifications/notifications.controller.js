import {
  Bind,
  Controller,
  Dependencies,
  Get,
  HttpCode,
  HttpStatus,
  Post,
  Put,
} from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { TypedBody, TypedQuery } from '../common/http/parameter-decorators';
import { PageQueryDto } from '../common/pagination';
import { MarkNotificationsReadDto } from './dto/mark-notifications-read.dto';
import { NotificationPageDto } from './dto/notification.dto';
import { RegisterPushTokenDto } from './dto/register-push-token.dto';
import { NotificationsService } from './notifications.service';

@Controller()
@Dependencies(NotificationsService)
export class NotificationsController {
  constructor(notificationsService) {
    this.notificationsService = notificationsService;
  }

  @Get('notifications')
  @ApiOkResponse({ type: NotificationPageDto })
  @Bind(TypedQuery(PageQueryDto))
  listUnreadNotifications(pageQueryDto) {
    return this.notificationsService.listUnreadNotifications(pageQueryDto);
  }

  @Post('notifications/read')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  @Bind(TypedBody(MarkNotificationsReadDto))
  markNotificationsRead(markNotificationsReadDto) {
    return this.notificationsService.markNotificationsRead(markNotificationsReadDto);
  }

  @Put('me/push-token')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  @Bind(TypedBody(RegisterPushTokenDto))
  registerPushToken(registerPushTokenDto) {
    return this.notificationsService.registerPushToken(registerPushTokenDto);
  }
}

import { Bind, Controller, Dependencies, Get } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { StaffOnly } from '../auth/access-decorators';
import { CurrentUser, TypedQuery, UuidParam } from '../common/http/parameter-decorators';
import { PageQueryDto } from '../common/pagination';
import { ClaimQueuePageDto } from './dto/staff-claim.dto';
import { ProfileQueuePageDto } from './dto/staff-profile.dto';
import { ReportedMessagePageDto, ReportQueuePageDto } from './dto/staff-report.dto';
import { ReviewQueuePageDto } from './dto/staff-review.dto';
import { QueuesService } from './queues.service';

@Controller('staff')
@StaffOnly()
@Dependencies(QueuesService)
export class QueuesController {
  constructor(queuesService) {
    this.queuesService = queuesService;
  }

  @Get('profiles')
  @ApiOkResponse({ type: ProfileQueuePageDto })
  @Bind(CurrentUser(), TypedQuery(PageQueryDto))
  listPendingProfiles(user, pageQueryDto) {
    return this.queuesService.listProfiles(user, pageQueryDto);
  }

  @Get('claims')
  @ApiOkResponse({ type: ClaimQueuePageDto })
  @Bind(TypedQuery(PageQueryDto))
  listPendingClaims(pageQueryDto) {
    return this.queuesService.listClaims(pageQueryDto);
  }

  @Get('reviews')
  @ApiOkResponse({ type: ReviewQueuePageDto })
  @Bind(TypedQuery(PageQueryDto))
  listPendingReviews(pageQueryDto) {
    return this.queuesService.listReviews(pageQueryDto);
  }

  @Get('reports')
  @ApiOkResponse({ type: ReportQueuePageDto })
  @Bind(TypedQuery(PageQueryDto))
  listPendingReports(pageQueryDto) {
    return this.queuesService.listReports(pageQueryDto);
  }

  @Get('reports/:id/messages')
  @ApiOkResponse({ type: ReportedMessagePageDto, description: 'Newest first.' })
  @Bind(UuidParam('id'), TypedQuery(PageQueryDto))
  listReportedMessages(reportId, pageQueryDto) {
    return this.queuesService.listReportedMessages(reportId, pageQueryDto);
  }
}

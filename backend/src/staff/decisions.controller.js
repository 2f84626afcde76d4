import { Bind, Controller, Dependencies, Get, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { StaffOnly } from '../auth/access-decorators';
import { TypedBody, TypedQuery, UuidParam } from '../common/http/parameter-decorators';
import { DecisionsService } from './decisions.service';
import { DecisionLogPageDto, DecisionLogQueryDto } from './dto/decision-log.dto';
import { DecisionDto, ProfileDecisionDto, ReportDecisionDto } from './dto/decision.dto';

@Controller('staff')
@StaffOnly()
@Dependencies(DecisionsService)
export class DecisionsController {
  constructor(decisionsService) {
    this.decisionsService = decisionsService;
  }

  @Post('profiles/:id/decision')
  @HttpCode(HttpStatus.NO_CONTENT)
  @Bind(UuidParam('id'), TypedBody(ProfileDecisionDto))
  decideProfile(cohostId, profileDecisionDto) {
    return this.decisionsService.decideProfile(cohostId, profileDecisionDto);
  }

  @Post('claims/:id/decision')
  @HttpCode(HttpStatus.NO_CONTENT)
  @Bind(UuidParam('id'), TypedBody(DecisionDto))
  decideClaim(claimId, decisionDto) {
    return this.decisionsService.decideClaim(claimId, decisionDto);
  }

  @Post('reviews/:id/decision')
  @HttpCode(HttpStatus.NO_CONTENT)
  @Bind(UuidParam('id'), TypedBody(DecisionDto))
  decideReview(reviewId, decisionDto) {
    return this.decisionsService.decideReview(reviewId, decisionDto);
  }

  @Post('reports/:id/decision')
  @HttpCode(HttpStatus.NO_CONTENT)
  @Bind(UuidParam('id'), TypedBody(ReportDecisionDto))
  decideReport(reportId, reportDecisionDto) {
    return this.decisionsService.decideReport(reportId, reportDecisionDto);
  }

  @Get('decisions')
  @ApiOkResponse({ type: DecisionLogPageDto })
  @Bind(TypedQuery(DecisionLogQueryDto))
  listDecisions(decisionLogQueryDto) {
    return this.decisionsService.listDecisions(decisionLogQueryDto);
  }
}

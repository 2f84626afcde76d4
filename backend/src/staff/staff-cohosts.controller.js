import {
  Bind,
  Controller,
  Dependencies,
  Get,
  HttpCode,
  HttpStatus,
  Patch,
  Post,
} from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { StaffOnly } from '../auth/access-decorators';
import { CurrentUser, TypedBody, TypedQuery, UuidParam } from '../common/http/parameter-decorators';
import { ReinstatementDto, SuspensionDto, VerificationDto } from './dto/decision.dto';
import { StaffCohostPageDto, StaffCohostQueryDto, StaffProfileDto } from './dto/staff-profile.dto';
import { StaffCohostsService } from './staff-cohosts.service';

@Controller('staff/cohosts')
@StaffOnly()
@Dependencies(StaffCohostsService)
export class StaffCohostsController {
  constructor(staffCohostsService) {
    this.staffCohostsService = staffCohostsService;
  }

  @Get()
  @ApiOkResponse({ type: StaffCohostPageDto })
  @Bind(TypedQuery(StaffCohostQueryDto))
  searchCohostsAsStaff(staffCohostQueryDto) {
    return this.staffCohostsService.searchCohosts(staffCohostQueryDto);
  }

  @Get(':id')
  @ApiOkResponse({ type: StaffProfileDto })
  @Bind(CurrentUser(), UuidParam('id'))
  getCohostAsStaff(user, cohostId) {
    return this.staffCohostsService.getProfile(user, cohostId);
  }

  @Patch(':id/verification')
  @HttpCode(HttpStatus.NO_CONTENT)
  @Bind(UuidParam('id'), TypedBody(VerificationDto))
  setCohostVerification(cohostId, verificationDto) {
    return this.staffCohostsService.setVerification(cohostId, verificationDto);
  }

  @Post(':id/suspension')
  @HttpCode(HttpStatus.NO_CONTENT)
  @Bind(UuidParam('id'), TypedBody(SuspensionDto))
  suspendCohost(cohostId, suspensionDto) {
    return this.staffCohostsService.suspendCohost(cohostId, suspensionDto);
  }

  @Post(':id/reinstatement')
  @HttpCode(HttpStatus.NO_CONTENT)
  @Bind(UuidParam('id'), TypedBody(ReinstatementDto))
  reinstateCohost(cohostId, reinstatementDto) {
    return this.staffCohostsService.reinstateCohost(cohostId, reinstatementDto);
  }
}

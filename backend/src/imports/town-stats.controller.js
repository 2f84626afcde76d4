import {
  Bind,
  Controller,
  Delete,
  Dependencies,
  Get,
  HttpCode,
  HttpStatus,
  Put,
} from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { StaffOnly } from '../auth/access-decorators';
import { StringParam, TypedBody } from '../common/http/parameter-decorators';
import { StaffTownDto, StaffTownPageDto, UpdateTownStatsDto } from './dto/staff-town.dto';
import { TownStatsService } from './town-stats.service';

@Controller('staff/towns')
@StaffOnly()
@Dependencies(TownStatsService)
export class TownStatsController {
  constructor(townStatsService) {
    this.townStatsService = townStatsService;
  }

  @Get()
  @ApiOkResponse({ type: StaffTownPageDto })
  listStaffTowns() {
    return this.townStatsService.listTowns();
  }

  @Put(':id/stats')
  @ApiOkResponse({ type: StaffTownDto })
  @Bind(StringParam('id'), TypedBody(UpdateTownStatsDto))
  updateTownStats(townId, updateTownStatsDto) {
    return this.townStatsService.updateStats(townId, updateTownStatsDto);
  }

  @Delete(':id/stats')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  @Bind(StringParam('id'))
  clearTownStats(townId) {
    return this.townStatsService.clearStats(townId);
  }
}

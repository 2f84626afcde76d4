import { Bind, Controller, Dependencies, Get } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { Public } from '../auth/access-decorators';
import { TypedQuery, UuidParam } from '../common/http/parameter-decorators';
import { CohostsService } from './cohosts.service';
import { CohostPageDto } from './dto/cohost-page.dto';
import { CohostQueryDto } from './dto/cohost-query.dto';
import { CohostDto } from './dto/cohost.dto';

@Controller('cohosts')
@Dependencies(CohostsService)
export class CohostsController {
  constructor(cohostsService) {
    this.cohostsService = cohostsService;
  }

  @Get()
  @Public()
  @ApiOkResponse({ type: CohostPageDto })
  @Bind(TypedQuery(CohostQueryDto))
  listCohosts(cohostQueryDto) {
    return this.cohostsService.listCohosts(cohostQueryDto);
  }

  @Get(':id')
  @Public()
  @ApiOkResponse({ type: CohostDto })
  @Bind(UuidParam('id'))
  getCohost(cohostId) {
    return this.cohostsService.getCohost(cohostId);
  }
}

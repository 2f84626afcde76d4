import { Bind, Controller, Dependencies, Get } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { Public } from '../auth/access-decorators';
import { StringParam } from '../common/http/parameter-decorators';
import { TownDirectoryDto, TownDto } from './dto/town.dto';
import { TownsService } from './towns.service';

@Controller('towns')
@Dependencies(TownsService)
export class TownsController {
  constructor(townsService) {
    this.townsService = townsService;
  }

  @Get()
  @Public()
  @ApiOkResponse({ type: TownDirectoryDto })
  listTowns() {
    return this.townsService.listTowns();
  }

  @Get(':id')
  @Public()
  @ApiOkResponse({ type: TownDto })
  @Bind(StringParam('id'))
  getTown(townId) {
    return this.townsService.getTown(townId);
  }
}

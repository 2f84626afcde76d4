import { Bind, Controller, Dependencies, Post } from '@nestjs/common';
import { ApiCreatedResponse } from '@nestjs/swagger';
import { StaffOnly } from '../auth/access-decorators';
import { TypedBody } from '../common/http/parameter-decorators';
import { CreateUnclaimedPropertyDto, StaffPropertyDto } from './dto/staff-property.dto';
import { StaffPropertiesService } from './staff-properties.service';

@Controller('staff/properties')
@StaffOnly()
@Dependencies(StaffPropertiesService)
export class StaffPropertiesController {
  constructor(staffPropertiesService) {
    this.staffPropertiesService = staffPropertiesService;
  }

  @Post()
  @ApiCreatedResponse({ type: StaffPropertyDto })
  @Bind(TypedBody(CreateUnclaimedPropertyDto))
  createUnclaimedProperty(createUnclaimedPropertyDto) {
    return this.staffPropertiesService.createProperty(createUnclaimedPropertyDto);
  }
}

import {
  Bind,
  Controller,
  Delete,
  Dependencies,
  Get,
  HttpCode,
  HttpStatus,
  Patch,
  Post,
  Put,
} from '@nestjs/common';
import { ApiCreatedResponse, ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { CurrentUser, TypedBody, TypedQuery, UuidParam } from '../common/http/parameter-decorators';
import { PageQueryDto } from '../common/pagination';
import {
  CreatePropertyDto,
  SetPropertyStatusDto,
  UpdatePropertyDto,
} from './dto/property-input.dto';
import { OwnPropertyDto, OwnPropertyPageDto, PropertyDto } from './dto/property.dto';
import { PropertiesService } from './properties.service';

@Controller('properties')
@Dependencies(PropertiesService)
export class PropertiesController {
  constructor(propertiesService) {
    this.propertiesService = propertiesService;
  }

  @Get()
  @ApiOkResponse({ type: OwnPropertyPageDto })
  @Bind(CurrentUser(), TypedQuery(PageQueryDto))
  listProperties(user, pageQueryDto) {
    return this.propertiesService.listProperties(user, pageQueryDto);
  }

  @Post()
  @ApiCreatedResponse({ type: OwnPropertyDto })
  @Bind(CurrentUser(), TypedBody(CreatePropertyDto))
  createProperty(user, createPropertyDto) {
    return this.propertiesService.createProperty(user, createPropertyDto);
  }

  @Get(':id')
  @ApiOkResponse({ type: PropertyDto })
  @Bind(CurrentUser(), UuidParam('id'))
  getProperty(user, propertyId) {
    return this.propertiesService.getProperty(user, propertyId);
  }

  @Patch(':id')
  @ApiOkResponse({ type: OwnPropertyDto })
  @Bind(CurrentUser(), UuidParam('id'), TypedBody(UpdatePropertyDto))
  updateProperty(user, propertyId, updatePropertyDto) {
    return this.propertiesService.updateProperty(user, propertyId, updatePropertyDto);
  }

  @Put(':id/status')
  @ApiOkResponse({ type: OwnPropertyDto })
  @Bind(CurrentUser(), UuidParam('id'), TypedBody(SetPropertyStatusDto))
  setPropertyStatus(user, propertyId, setPropertyStatusDto) {
    return this.propertiesService.setPropertyStatus(user, propertyId, setPropertyStatusDto);
  }

  @Delete(':id')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  @Bind(UuidParam('id'))
  deleteProperty(propertyId) {
    return this.propertiesService.deleteProperty(propertyId);
  }
}

import { Bind, Controller, Dependencies, Get, Patch, Post } from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse } from '@nestjs/swagger';
import { CardsService } from '../cards/cards.service';
import { PropertyCardDto } from '../cards/dto/property-card.dto';
import { CurrentUser, TypedBody, TypedQuery, UuidParam } from '../common/http/parameter-decorators';
import {
  CardPreviewQueryDto,
  CreatePrivateCopyDto,
  UpdatePropertyPrivacyDto,
} from './dto/property-input.dto';
import { OwnPropertyDto } from './dto/property.dto';
import { PropertyPrivacyService } from './property-privacy.service';

@Controller('properties/:id')
@Dependencies(PropertyPrivacyService, CardsService)
export class PropertyPrivacyController {
  constructor(propertyPrivacyService, cardsService) {
    this.propertyPrivacyService = propertyPrivacyService;
    this.cardsService = cardsService;
  }

  @Patch('privacy')
  @ApiOkResponse({ type: OwnPropertyDto })
  @Bind(CurrentUser(), UuidParam('id'), TypedBody(UpdatePropertyPrivacyDto))
  updatePropertyPrivacy(user, propertyId, updatePropertyPrivacyDto) {
    return this.propertyPrivacyService.updatePrivacy(user, propertyId, updatePropertyPrivacyDto);
  }

  @Get('card-preview')
  @ApiOkResponse({ type: PropertyCardDto })
  @Bind(CurrentUser(), UuidParam('id'), TypedQuery(CardPreviewQueryDto))
  previewCard(user, propertyId, cardPreviewQueryDto) {
    return this.cardsService.previewCard(user, propertyId, cardPreviewQueryDto);
  }

  @Post('private-copy')
  @ApiCreatedResponse({ type: OwnPropertyDto })
  @Bind(CurrentUser(), UuidParam('id'), TypedBody(CreatePrivateCopyDto))
  createPrivateCopy(user, propertyId, createPrivateCopyDto) {
    return this.propertyPrivacyService.createPrivateCopy(user, propertyId, createPrivateCopyDto);
  }
}

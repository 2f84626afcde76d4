import { Bind, Controller, Dependencies, Get } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { CurrentUser, TypedQuery, UuidParam } from '../common/http/parameter-decorators';
import { CardsService } from './cards.service';
import { PropertyCardQueryDto } from './dto/property-card-query.dto';
import { PropertyCardDetailDto, PropertyCardPageDto } from './dto/property-card.dto';

@Controller('property-cards')
@Dependencies(CardsService)
export class CardsController {
  constructor(cardsService) {
    this.cardsService = cardsService;
  }

  @Get()
  @ApiOkResponse({ type: PropertyCardPageDto })
  @Bind(CurrentUser(), TypedQuery(PropertyCardQueryDto))
  listCards(user, propertyCardQueryDto) {
    return this.cardsService.listCards(user, propertyCardQueryDto);
  }

  @Get(':propertyId')
  @ApiOkResponse({ type: PropertyCardDetailDto })
  @Bind(CurrentUser(), UuidParam('propertyId'))
  getCard(user, propertyId) {
    return this.cardsService.getCard(user, propertyId);
  }
}

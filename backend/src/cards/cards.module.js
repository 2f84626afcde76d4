import { Module } from '@nestjs/common';
import { PhotosModule } from '../photos/photos.module';
import { CardsController } from './cards.controller';
import { CardsRepository } from './cards.repository';
import { CardsService } from './cards.service';
import { PropertyCardMapper } from './property-card.mapper';

@Module({
  imports: [PhotosModule],
  controllers: [CardsController],
  providers: [CardsService, CardsRepository, PropertyCardMapper],
  exports: [CardsService, PropertyCardMapper],
})
export class CardsModule {}

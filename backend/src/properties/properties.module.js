import { Module } from '@nestjs/common';
import { AddressesModule } from '../addresses/addresses.module';
import { CardsModule } from '../cards/cards.module';
import { PhotosModule } from '../photos/photos.module';
import { PropertiesController } from './properties.controller';
import { PropertiesRepository } from './properties.repository';
import { PropertiesService } from './properties.service';
import { PropertyPhotosController } from './property-photos.controller';
import { PropertyPhotosService } from './property-photos.service';
import { PropertyPrivacyController } from './property-privacy.controller';
import { PropertyPrivacyService } from './property-privacy.service';
import { PropertyMapper } from './property.mapper';

@Module({
  imports: [AddressesModule, CardsModule, PhotosModule],
  controllers: [PropertiesController, PropertyPhotosController, PropertyPrivacyController],
  providers: [
    PropertiesService,
    PropertyPhotosService,
    PropertyPrivacyService,
    PropertiesRepository,
    PropertyMapper,
  ],
})
export class PropertiesModule {}

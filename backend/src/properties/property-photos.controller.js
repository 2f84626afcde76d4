import {
  Bind,
  Controller,
  Delete,
  Dependencies,
  HttpCode,
  HttpStatus,
  Post,
  Put,
  UploadedFile,
} from '@nestjs/common';
import { ApiCreatedResponse, ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { FileUpload } from '../common/http/file-upload';
import { CurrentUser, TypedBody, TypedQuery, UuidParam } from '../common/http/parameter-decorators';
import { IMAGE_LIMIT_MB } from '../common/limits';
import { PhotoDto } from '../photos/dto/photo.dto';
import { AddPropertyPhotoQueryDto, ReorderPropertyPhotosDto } from './dto/property-photo.dto';
import { OwnPropertyDto } from './dto/property.dto';
import { PropertyPhotosService } from './property-photos.service';

@Controller('properties/:id')
@Dependencies(PropertyPhotosService)
export class PropertyPhotosController {
  constructor(propertyPhotosService) {
    this.propertyPhotosService = propertyPhotosService;
  }

  @Post('photos')
  @FileUpload({ limitMb: IMAGE_LIMIT_MB })
  @ApiCreatedResponse({ type: PhotoDto })
  @Bind(CurrentUser(), UuidParam('id'), TypedQuery(AddPropertyPhotoQueryDto), UploadedFile())
  addPropertyPhoto(user, propertyId, { id }, { buffer }) {
    return this.propertyPhotosService.addPhoto(user, propertyId, { id, buffer });
  }

  @Put('photo-order')
  @ApiOkResponse({ type: OwnPropertyDto })
  @Bind(CurrentUser(), UuidParam('id'), TypedBody(ReorderPropertyPhotosDto))
  reorderPropertyPhotos(user, propertyId, reorderPropertyPhotosDto) {
    return this.propertyPhotosService.reorderPhotos(user, propertyId, reorderPropertyPhotosDto);
  }

  @Delete('photos/:photoId')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  @Bind(CurrentUser(), UuidParam('id'), UuidParam('photoId'))
  deletePropertyPhoto(user, propertyId, photoId) {
    return this.propertyPhotosService.deletePhoto(user, propertyId, photoId);
  }
}

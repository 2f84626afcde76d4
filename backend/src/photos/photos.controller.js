import { Bind, Controller, Dependencies, Get, Res, StreamableFile } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { Public } from '../auth/access-decorators';
import { TypedQuery, UuidParam } from '../common/http/parameter-decorators';
import { PhotoQueryDto } from './dto/photo.dto';
import { PhotosService } from './photos.service';

@Controller('photos')
@Dependencies(PhotosService)
export class PhotosController {
  constructor(photosService) {
    this.photosService = photosService;
  }

  @Get(':id')
  @Public()
  @ApiOkResponse({ content: { 'image/jpeg': { schema: { type: 'string', format: 'binary' } } } })
  @Bind(UuidParam('id'), TypedQuery(PhotoQueryDto), Res({ passthrough: true }))
  async getPhoto(photoId, photoQueryDto, response) {
    const buffer = await this.photosService.readPhoto(photoId, photoQueryDto);
    if (!photoQueryDto.signature) {
      response.set('Cache-Control', 'public, max-age=3600');
    }
    return new StreamableFile(buffer, { type: 'image/jpeg' });
  }
}

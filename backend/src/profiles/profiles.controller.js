import {
  Bind,
  Controller,
  Dependencies,
  Get,
  HttpCode,
  HttpStatus,
  Patch,
  Post,
  UploadedFile,
} from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse } from '@nestjs/swagger';
import { FileUpload } from '../common/http/file-upload';
import { CurrentUser, TypedBody, TypedQuery, UuidParam } from '../common/http/parameter-decorators';
import { IMAGE_LIMIT_MB } from '../common/limits';
import { PhotoDto } from '../photos/dto/photo.dto';
import { OwnProfileDto } from './dto/own-profile.dto';
import { ProfilePhotoQueryDto } from './dto/profile-photo.dto';
import { UpdateProfileDto } from './dto/update-profile.dto';
import { ProfilesService } from './profiles.service';

@Controller('me/cohost-profile')
@Dependencies(ProfilesService)
export class ProfilesController {
  constructor(profilesService) {
    this.profilesService = profilesService;
  }

  @Get()
  @ApiOkResponse({ type: OwnProfileDto })
  @Bind(CurrentUser())
  getOwnProfile(user) {
    return this.profilesService.getOwnProfile(user);
  }

  @Patch()
  @ApiOkResponse({ type: OwnProfileDto })
  @Bind(CurrentUser(), TypedBody(UpdateProfileDto))
  updateOwnProfile(user, updateProfileDto) {
    return this.profilesService.updateOwnProfile(user, updateProfileDto);
  }

  @Post('submit')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ type: OwnProfileDto })
  @Bind(CurrentUser())
  submitOwnProfile(user) {
    return this.profilesService.submitOwnProfile(user);
  }

  @Post('photos')
  @FileUpload({ limitMb: IMAGE_LIMIT_MB })
  @ApiCreatedResponse({ type: PhotoDto })
  @Bind(CurrentUser(), TypedQuery(ProfilePhotoQueryDto), UploadedFile())
  uploadProfilePhoto(user, profilePhotoQueryDto, file) {
    return this.profilesService.uploadProfilePhoto(user, profilePhotoQueryDto, file);
  }

  @Get('photos/:photoId')
  @ApiOkResponse({ type: PhotoDto })
  @Bind(CurrentUser(), UuidParam('photoId'))
  getProfilePhoto(user, photoId) {
    return this.profilesService.getProfilePhoto(user, photoId);
  }
}

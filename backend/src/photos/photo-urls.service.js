import { createSecretKey } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { JwtService } from '@nestjs/jwt';
import { PhotoSize } from './dto/photo.dto';

const SIGNATURE_LIFETIME_SECONDS = 5 * 60;

/** Builds PhotoDto objects, and reads the viewer back from a signed URL. */
@Injectable()
@Dependencies(ConfigService)
export class PhotoUrlsService {
  constructor(configService) {
    this.publicUrl = configService.get('PUBLIC_URL');
    this.jwtService = new JwtService({
      secret: createSecretKey(configService.get('SIGNING_SECRET'), 'utf8'),
      signOptions: { expiresIn: SIGNATURE_LIFETIME_SECONDS },
    });
  }

  /** For a photo that visitors may read: an approved logo or portfolio photo. */
  createPublicPhoto(photoId) {
    return this.buildPhoto(photoId, '');
  }

  createSignedPhoto(photoId, viewerId) {
    const signature = this.jwtService.sign({ sub: viewerId, aud: photoId });
    return this.buildPhoto(photoId, `&signature=${signature}`);
  }

  /** Returns null when `signature` is expired, forged or for another photo. */
  readViewerId(photoId, signature) {
    try {
      return this.jwtService.verify(signature, { audience: photoId, algorithms: ['HS256'] }).sub;
    } catch {
      return null;
    }
  }

  buildPhoto(id, querySuffix) {
    const buildUrl = (size) => `${this.publicUrl}/photos/${id}?size=${size}${querySuffix}`;
    return { id, url: buildUrl(PhotoSize.FULL), thumbnailUrl: buildUrl(PhotoSize.THUMBNAIL) };
  }
}

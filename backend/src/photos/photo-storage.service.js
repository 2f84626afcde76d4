import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Dependencies, Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { ApiException } from '../common/errors/api-exceptions';
import { ErrorCode } from '../common/errors/error-code';
import { PhotoSize } from './dto/photo.dto';

const PHOTO_SIZES = Object.values(PhotoSize);

function throwStorageUnavailable(cause) {
  throw new ApiException({
    statusCode: 503,
    code: ErrorCode.STORAGE_UNAVAILABLE,
    message: `STORAGE_DIRECTORY is not accessible: code=${cause.code}`,
    reason: 'Photos are briefly unavailable. Please try again.',
    cause,
  });
}

/** The photo files. The directory is never served statically. */
@Injectable()
@Dependencies(ConfigService)
export class PhotoStorageService {
  constructor(configService) {
    this.directory = path.resolve(configService.get('STORAGE_DIRECTORY'));
  }

  getFilePath(photoId, size) {
    return path.join(this.directory, `${photoId}-${size}.jpg`);
  }

  async writeFiles(photoId, bufferBySize) {
    await mkdir(this.directory, { recursive: true, mode: 0o700 }).catch(throwStorageUnavailable);
    const writes = PHOTO_SIZES.map((size) =>
      writeFile(this.getFilePath(photoId, size), bufferBySize[size], { mode: 0o600, flush: true }),
    );
    await Promise.all(writes).catch(throwStorageUnavailable);
  }

  readFile(photoId, size) {
    return readFile(this.getFilePath(photoId, size)).catch(throwStorageUnavailable);
  }

  async deleteFiles(photoIds) {
    const filePaths = photoIds.flatMap((id) =>
      PHOTO_SIZES.map((size) => this.getFilePath(id, size)),
    );
    await Promise.all(filePaths.map((filePath) => rm(filePath, { force: true })));
  }
}

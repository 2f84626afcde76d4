import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Dependencies, Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { ApiException } from '../common/errors/api-exceptions';
import { ErrorCode } from '../common/errors/error-code';
import { PhotoSize } from './dto/photo.dto';

const PHOTO_SIZES = Object.values(PhotoSize);
const FILE_NAME_PATTERN = /^([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})-\w+\.jpg$/;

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

  async createDirectory() {
    await mkdir(this.directory, { recursive: true, mode: 0o700 }).catch(throwStorageUnavailable);
  }

  async writeFiles(photoId, bufferBySize) {
    await this.createDirectory();
    const writes = PHOTO_SIZES.map((size) =>
      writeFile(this.getFilePath(photoId, size), bufferBySize[size], { mode: 0o600, flush: true }),
    );
    await Promise.all(writes).catch(throwStorageUnavailable);
  }

  readFile(photoId, size) {
    return readFile(this.getFilePath(photoId, size)).catch(throwStorageUnavailable);
  }

  async readFiles(photoId) {
    const entries = PHOTO_SIZES.map(async (size) => [size, await this.readFile(photoId, size)]);
    return Object.fromEntries(await Promise.all(entries));
  }

  async listPhotoIds() {
    await this.createDirectory();
    const fileNames = await readdir(this.directory);
    return [...new Set(fileNames.flatMap((name) => name.match(FILE_NAME_PATTERN)?.[1] ?? []))];
  }

  async deleteFiles(photoIds) {
    const filePaths = photoIds.flatMap((id) =>
      PHOTO_SIZES.map((size) => this.getFilePath(id, size)),
    );
    await Promise.all(filePaths.map((filePath) => rm(filePath, { force: true })));
  }
}

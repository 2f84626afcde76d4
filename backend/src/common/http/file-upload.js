import { promisify } from 'node:util';
import { applyDecorators, Dependencies, Injectable, SetMetadata } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import multer from 'multer';
import { ApiException, InvalidFieldException } from '../errors/api-exceptions';
import { ErrorCode } from '../errors/error-code';

const UPLOAD_LIMIT_KEY = Symbol('uploadLimitMb');
const BYTES_PER_MB = 1024 * 1024;

/** Accepts one multipart part named `file`. Read it with Nest's `UploadedFile()`. */
export const FileUpload = ({ limitMb }) =>
  applyDecorators(
    SetMetadata(UPLOAD_LIMIT_KEY, limitMb),
    ApiConsumes('multipart/form-data'),
    ApiBody({
      schema: {
        type: 'object',
        required: ['file'],
        properties: { file: { type: 'string', format: 'binary' } },
      },
    }),
  );

const createMissingFileException = (message) =>
  new InvalidFieldException({ field: 'file', message, reason: 'Choose a file to upload.' });

function convertUploadError(error, limitMb) {
  if (error.code !== 'LIMIT_FILE_SIZE') {
    return createMissingFileException(`Invalid multipart body: ${error.message}`);
  }
  return new ApiException({
    statusCode: 413,
    code: ErrorCode.PAYLOAD_TOO_LARGE,
    message: `file exceeds limitMb=${limitMb}`,
    reason: `That file is too large. The limit is ${limitMb} MB.`,
  });
}

/**
 * Registered globally ahead of TransactionInterceptor, so that a slow upload holds no database
 * connection. Nest's route-level FileInterceptor would run inside the transaction.
 */
@Injectable()
@Dependencies(Reflector)
export class FileUploadInterceptor {
  constructor(reflector) {
    this.reflector = reflector;
  }

  async intercept(context, next) {
    const limitMb = this.reflector.get(UPLOAD_LIMIT_KEY, context.getHandler());
    if (limitMb) {
      await this.receiveFile(context.switchToHttp(), limitMb);
    }
    return next.handle();
  }

  async receiveFile(httpContext, limitMb) {
    const request = httpContext.getRequest();
    const upload = multer({ limits: { fileSize: limitMb * BYTES_PER_MB, files: 1, fields: 0 } });
    await promisify(upload.single('file'))(request, httpContext.getResponse()).catch((error) => {
      throw convertUploadError(error, limitMb);
    });
    if (!request.file) {
      throw createMissingFileException('The request has no multipart part named file');
    }
  }
}

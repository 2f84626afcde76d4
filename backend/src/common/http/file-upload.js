import { promisify } from 'node:util';
import { applyDecorators, UseGuards } from '@nestjs/common';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import multer from 'multer';
import { ApiException, InvalidFieldException } from '../errors/api-exceptions';
import { ErrorCode } from '../errors/error-code';

const BYTES_PER_MB = 1024 * 1024;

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
 * A route's guard runs after authentication and before TransactionInterceptor, so a slow upload
 * holds no database connection. Nest's FileInterceptor would run inside the transaction.
 */
const createUploadGuard = (limitMb) => ({
  async canActivate(context) {
    const [request, response] = context.getArgs();
    const upload = multer({ limits: { fileSize: limitMb * BYTES_PER_MB, files: 1, fields: 0 } });
    await promisify(upload.single('file'))(request, response).catch((error) => {
      throw convertUploadError(error, limitMb);
    });
    if (!request.file) {
      throw createMissingFileException('The request has no multipart part named file');
    }
    return true;
  },
});

/** Accepts one multipart part named `file`. Read it with Nest's `UploadedFile()`. */
export const FileUpload = ({ limitMb }) =>
  applyDecorators(
    UseGuards(createUploadGuard(limitMb)),
    ApiConsumes('multipart/form-data'),
    ApiBody({
      schema: {
        type: 'object',
        required: ['file'],
        properties: { file: { type: 'string', format: 'binary' } },
      },
    }),
  );

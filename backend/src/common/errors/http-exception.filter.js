import { Catch, Logger } from '@nestjs/common';
import { toErrorResponse } from './error-response';

@Catch()
export class HttpExceptionFilter {
  logger = new Logger(HttpExceptionFilter.name);

  catch(error, host) {
    const errorResponse = toErrorResponse(error);
    if (errorResponse.statusCode >= 500) {
      this.logger.error(error);
    }
    host.switchToHttp().getResponse().status(errorResponse.statusCode).json(errorResponse);
  }
}

import { InvalidFieldException } from '../../common/errors/api-exceptions';
import { ErrorCode } from '../../common/errors/error-code';

/** A fault in the file as a whole, which prevents a preview. */
export class InvalidCsvException extends InvalidFieldException {
  constructor({ message, reason }) {
    super({ code: ErrorCode.CSV_INVALID, field: 'file', message, reason });
  }
}

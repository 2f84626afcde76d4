import 'reflect-metadata';
import { Expose, plainToInstance, Transform, Type } from 'class-transformer';
import {
  IsInt,
  IsIP,
  IsNotEmpty,
  IsOptional,
  Matches,
  Max,
  Min,
  MinLength,
  validateSync,
} from 'class-validator';
import { StartupError } from './startup-error';

const removeTrailingSlashes = (url) => url?.replace(/\/+$/, '');
const splitList = (text) => text?.match(/[^\s,]+/g) ?? [];

const CommaSeparatedList = () => Transform(({ value }) => splitList(value));

class Environment {
  @Expose()
  @Matches(/^postgres(ql)?:\/\//, { message: '$property must be a postgres:// URL' })
  DATABASE_URL;

  @Expose()
  @Type(() => Number)
  @Max(65535)
  @Min(0)
  @IsInt()
  PORT = 3000;

  /** By default, the server listens on every interface. */
  @Expose()
  @IsOptional()
  @IsIP(undefined, { message: '$property must be an IP address' })
  LISTEN_ADDRESS;

  @Expose()
  @Transform(({ value }) => removeTrailingSlashes(value))
  @Matches(/^https?:\/\/\S+$/, { message: '$property must be an http(s):// URL' })
  PUBLIC_URL;

  @Expose()
  @Matches(/^smtps?:\/\/\S+$/, { message: '$property must be an smtp(s):// URL' })
  SMTP_URL;

  @Expose()
  @Matches(/\S@\S/, { message: '$property must contain an e-mail address' })
  MAIL_FROM;

  @Expose()
  @MinLength(32, { message: '$property must have at least 32 characters' })
  SIGNING_SECRET;

  @Expose()
  @IsNotEmpty({ message: '$property must be a directory path' })
  STORAGE_DIRECTORY;

  @Expose()
  @Transform(({ value }) => splitList(value).map(removeTrailingSlashes))
  CORS_ORIGINS = [];

  /** The number of reverse proxies in front of the server. */
  @Expose()
  @Type(() => Number)
  @Min(0)
  @IsInt()
  TRUST_PROXY = 0;

  @Expose()
  @Type(() => Number)
  @Min(1)
  @IsInt()
  RATE_LIMIT_PER_MINUTE = 600;

  @Expose()
  @CommaSeparatedList()
  APPLE_CLIENT_IDS = [];

  @Expose()
  @CommaSeparatedList()
  GOOGLE_CLIENT_IDS = [];
}

/** Returns the validated configuration, or throws a StartupError that names each bad variable. */
export function parseEnvironment(variables) {
  const environment = plainToInstance(
    Environment,
    { ...variables },
    { excludeExtraneousValues: true, exposeDefaultValues: true },
  );
  const errors = validateSync(environment, { stopAtFirstError: true });
  if (errors.length > 0) {
    const messages = errors.flatMap((error) => Object.values(error.constraints));
    throw new StartupError(`Invalid environment: ${messages.join('; ')}.`);
  }
  return { ...environment };
}

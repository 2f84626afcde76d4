import { Transform } from 'class-transformer';
import { Matches } from 'class-validator';
import { defineEnum } from '../../common/define-enum';
import { EmailField, EnumField, ObjectField, StringField } from '../../common/fields';
import { defineField } from '../../common/fields/define-field';
import { MAX_DISPLAY_NAME_LENGTH } from '../../users/dto/update-user.dto';
import { UserDto } from '../../users/dto/user.dto';

export const SIGN_IN_CODE_LENGTH = 6;

const IdentityProvider = defineEnum('IdentityProvider', ['apple', 'google']);

const SignInCodeField = () =>
  defineField(
    { type: String, minLength: SIGN_IN_CODE_LENGTH, maxLength: SIGN_IN_CODE_LENGTH },
    [
      Transform(({ value }) => (typeof value === 'string' ? value.replace(/[\s-]/g, '') : value)),
      Matches(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), {
        message: `Enter the ${SIGN_IN_CODE_LENGTH} digits from the e-mail.`,
      }),
    ],
    { description: 'Spaces and hyphens are ignored.' },
  );

export class RequestSignInCodeDto {
  @EmailField()
  email;
}

export class VerifySignInCodeDto extends RequestSignInCodeDto {
  @SignInCodeField()
  code;
}

export class PlatformSignInDto {
  @EnumField(IdentityProvider)
  provider;

  @StringField({ minLength: 1, maxLength: 8_000 })
  identityToken;

  @StringField({
    minLength: 1,
    maxLength: 256,
    description: 'The raw nonce. The provider received its SHA-256 hash, in lower-case hex.',
  })
  nonce;

  @StringField({
    isOptional: true,
    isNullable: true,
    maxLength: MAX_DISPLAY_NAME_LENGTH,
    description: 'The name from the provider. It applies only to an account that has no name.',
  })
  displayName;
}

export class SessionDto {
  @StringField({ description: 'The bearer token for every later request and socket.' })
  token;

  @ObjectField(UserDto)
  user;
}

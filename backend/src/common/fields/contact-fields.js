// Field decorators that accept contact details as people type them. A blank means null.
import { Transform } from 'class-transformer';
import { IsEmail, IsUrl, NotContains, ValidateBy } from 'class-validator';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { defineField } from './define-field';
import { MaxCodePoints } from './value-fields';

const NormalizeText = (normalize) =>
  Transform(({ value }) => {
    if (typeof value !== 'string') {
      return value;
    }
    const text = value.toWellFormed().trim();
    return text === '' ? null : normalize(text);
  });

const MAX_URL_LENGTH = 2_000;

const addDefaultScheme = (text) => (/^[a-z][a-z+-]*:/i.test(text) ? text : `https://${text}`);

/** An http(s) link. `https://` is added when the scheme is missing. */
export const UrlField = (options) =>
  defineField(
    { type: String, maxLength: MAX_URL_LENGTH },
    [
      NormalizeText(addDefaultScheme),
      MaxCodePoints(MAX_URL_LENGTH),
      IsUrl(
        { protocols: ['http', 'https'], require_protocol: true, disallow_auth: true },
        { message: 'Enter a link such as airbnb.com/rooms/123.' },
      ),
    ],
    { isNullable: true, ...options },
  );

function formatE164(text) {
  const phoneNumber = parsePhoneNumberFromString(text, { defaultCountry: 'US', extract: false });
  // libphonenumber considers a seven-digit US number possible, but it has no area code.
  const isComplete = phoneNumber?.isPossible() && phoneNumber.nationalNumber.length > 7;
  return isComplete && !phoneNumber.ext ? phoneNumber.number : null;
}

/** A phone number, stored in E.164 format. */
export const PhoneNumberField = (options) =>
  defineField(
    { type: String },
    [
      NormalizeText((text) => formatE164(text) ?? text),
      ValidateBy(
        {
          name: 'isE164',
          validator: {
            validate: (value) => typeof value === 'string' && formatE164(value) === value,
          },
        },
        { message: 'Enter a phone number with its area code and no extension.' },
      ),
    ],
    { isNullable: true, ...options },
  );

const MAX_EMAIL_LENGTH = 254;
const INVISIBLE_CHARACTER_PATTERN = /\p{Cf}/gu;

/** One e-mail address, stored in lower case. */
export function EmailField(options = {}) {
  const message = 'Enter an e-mail address such as name@example.com.';
  return defineField(
    { type: String, format: 'email', maxLength: MAX_EMAIL_LENGTH },
    [
      NormalizeText((text) => text.replace(INVISIBLE_CHARACTER_PATTERN, '').trim().toLowerCase()),
      IsEmail({ allow_utf8_local_part: false }, { message }),
      // A quoted local part can contain a second address, which mail software may deliver to.
      NotContains('"', { message }),
    ],
    options,
  );
}

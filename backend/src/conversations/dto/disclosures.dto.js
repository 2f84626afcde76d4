import { BooleanField, ObjectField, StringField } from '../../common/fields';

export class ContactSharingDto {
  @BooleanField()
  isShared;
}

export class SharedContactDto {
  @StringField()
  email;

  @StringField({ isNullable: true })
  phone;
}

class RevealedIdentityDto {
  @StringField({ isNullable: true })
  ownerName;

  @StringField()
  propertyTitle;
}

/** Access can end at any time, so the app never writes this to device storage. */
export class DisclosuresDto {
  @ObjectField(SharedContactDto, {
    isNullable: true,
    description: 'The other party’s details, while both parties share.',
  })
  contact;

  @ObjectField(RevealedIdentityDto, {
    isNullable: true,
    description: 'For the co-host who has the reveal.',
  })
  reveal;
}

import { FeeModel, PitchStatus, Service } from '../../common/enums';
import {
  BooleanField,
  DateField,
  DateTimeField,
  EnumField,
  IntegerField,
  NumberField,
  StringField,
  UuidField,
} from '../../common/fields';
import { PitchAction } from '../pitch-transitions';

export class PitchDto {
  @UuidField()
  id;

  @UuidField()
  propertyId;

  @UuidField()
  cohostId;

  @UuidField()
  conversationId;

  @StringField()
  body;

  @EnumField(Service, { isArray: true })
  services;

  @EnumField(FeeModel)
  feeModel;

  @NumberField()
  feeValue;

  @DateField()
  availableFrom;

  @NumberField({ isNullable: true })
  setupFee;

  @IntegerField({ isNullable: true })
  noticeDays;

  @BooleanField({ isNullable: true })
  isCleaningBilledSeparately;

  @NumberField({ isNullable: true })
  estimatedMonthlyHours;

  @EnumField(PitchStatus)
  status;

  @BooleanField({ description: 'True while the status is sent or read.' })
  isOpen;

  @DateTimeField()
  createdAt;

  @EnumField(PitchAction, { isArray: true, description: 'The statuses that the viewer can set.' })
  availableActions;
}

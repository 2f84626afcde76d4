import { defineEnum } from '../../common/define-enum';

export const PropertyStatus = defineEnum('PropertyStatus', [
  'draft',
  'seeking',
  'paused',
  'matched',
  'closed',
]);

export const PropertyAction = defineEnum('PropertyAction', [
  'publish',
  'pause',
  'resume',
  'close',
  'reopen',
]);

export const PropertyClaimStatus = defineEnum('PropertyClaimStatus', [
  'none',
  'pending',
  'approved',
  'rejected',
]);

export const LocationPrecision = defineEnum('LocationPrecision', ['town', 'county']);

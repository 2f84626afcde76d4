// Enums that several features use. A feature defines its own enums beside its DTOs.
import { defineEnum } from './define-enum';

export const Role = defineEnum('Role', ['owner', 'cohost']);

export const County = defineEnum('County', ['Monroe', 'Carbon', 'Pike', 'Wayne']);

export const Service = defineEnum('Service', [
  'cleaning',
  'guest_comms',
  'listing',
  'pricing',
  'maintenance',
  'restock',
]);

export const FeeModel = defineEnum('FeeModel', ['percent', 'flat', 'hourly']);

export const InsuranceStatus = defineEnum('InsuranceStatus', ['none', 'reported', 'verified']);

export const ProfileStatus = defineEnum('ProfileStatus', [
  'draft',
  'pending',
  'approved',
  'rejected',
  'suspended',
]);

export const PropertyTier = defineEnum('PropertyTier', ['standard', 'premium', 'luxury']);

export const PitchStatus = defineEnum('PitchStatus', [
  'sent',
  'read',
  'declined',
  'accepted',
  'withdrawn',
  'closed',
]);

export const ModerationStatus = defineEnum('ModerationStatus', ['pending', 'approved', 'rejected']);

export const ReviewRelationship = defineEnum('ReviewRelationship', ['spoke', 'worked']);

export const NotificationKind = defineEnum('NotificationKind', [
  'reminder',
  'lead',
  'pitch',
  'quote_request',
  'message',
  'decision',
]);

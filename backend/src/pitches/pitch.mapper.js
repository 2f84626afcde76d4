import { listPitchActions } from './pitch-transitions';

/**
 * The columns that toPitch reads, from `pitches AS pitch`. The prefix keeps them apart from the
 * columns of a joined message, card or profile.
 */
export const PITCH_COLUMNS = `
  pitch.id AS pitch_id, pitch.property_id AS pitch_property_id, pitch.cohost_id AS pitch_cohost_id,
  pitch.conversation_id AS pitch_conversation_id, pitch.body AS pitch_body,
  pitch.services AS pitch_services, pitch.fee_model AS pitch_fee_model,
  pitch.fee_value AS pitch_fee_value, pitch.available_from AS pitch_available_from,
  pitch.setup_fee AS pitch_setup_fee, pitch.notice_days AS pitch_notice_days,
  pitch.is_cleaning_billed_separately AS pitch_is_cleaning_billed_separately,
  pitch.estimated_monthly_hours AS pitch_estimated_monthly_hours, pitch.status AS pitch_status,
  pitch.is_open AS pitch_is_open, pitch.created_at AS pitch_created_at`;

/**
 * Builds a PitchDto, or returns null for a row of an outer join that has no pitch.
 *
 * @param {'owner'|'cohost'} viewerRole
 */
export const toPitch = (row, viewerRole) =>
  row.pitchId && {
    id: row.pitchId,
    propertyId: row.pitchPropertyId,
    cohostId: row.pitchCohostId,
    conversationId: row.pitchConversationId,
    body: row.pitchBody,
    services: row.pitchServices,
    feeModel: row.pitchFeeModel,
    feeValue: row.pitchFeeValue,
    availableFrom: row.pitchAvailableFrom,
    setupFee: row.pitchSetupFee,
    noticeDays: row.pitchNoticeDays,
    isCleaningBilledSeparately: row.pitchIsCleaningBilledSeparately,
    estimatedMonthlyHours: row.pitchEstimatedMonthlyHours,
    status: row.pitchStatus,
    isOpen: row.pitchIsOpen,
    createdAt: row.pitchCreatedAt,
    availableActions: listPitchActions(row.pitchStatus, viewerRole),
  };

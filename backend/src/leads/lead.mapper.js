import { Dependencies, Injectable } from '@nestjs/common';
import { PropertyCardMapper } from '../cards/property-card.mapper';
import { Role } from '../common/enums';
import { toPitch } from '../pitches/pitch.mapper';
import { LeadStage } from './dto/lead.dto';

const CLOSED_STAGES = [LeadStage.WON, LeadStage.LOST];

const toFitBreakdown = (row) => ({
  townPoints: row.townPoints,
  servicePoints: row.servicePoints,
  capacityPoints: row.capacityPoints,
  insurancePoints: row.insurancePoints,
  sharedServiceCount: row.sharedServiceCount,
  neededServiceCount: row.servicesNeeded.length,
});

@Injectable()
@Dependencies(PropertyCardMapper)
export class LeadMapper {
  constructor(propertyCardMapper) {
    this.propertyCardMapper = propertyCardMapper;
  }

  toLead(row, viewerId) {
    return {
      id: row.leadPropertyId,
      cohostId: row.cohostId,
      propertyId: row.leadPropertyId,
      stage: row.stage,
      card: row.hasCard ? this.propertyCardMapper.toListCard(row, viewerId) : null,
      fitScore: row.fitScore,
      fitBreakdown: row.hasCard ? toFitBreakdown(row) : null,
      isQuoteRequested: row.isQuoteRequested,
      conversationId: row.conversationId,
      openPitch: toPitch(row, Role.COHOST),
      canPitch: row.refusalReason === null,
      pitchRefusalReason: row.refusalReason,
      remindAt: row.remindAt,
      isReminderDue: row.isReminderDue,
      canSetReminder: row.hasCard && !CLOSED_STAGES.includes(row.stage),
    };
  }
}

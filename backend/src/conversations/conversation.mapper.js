import { Dependencies, Injectable } from '@nestjs/common';
import { PropertyCardMapper } from '../cards/property-card.mapper';
import { CohostSummaryMapper } from '../cohosts/cohost-summary.mapper';
import { Role } from '../common/enums';
import { toMessagePreview } from './message.mapper';

@Injectable()
@Dependencies(PropertyCardMapper, CohostSummaryMapper)
export class ConversationMapper {
  constructor(propertyCardMapper, cohostSummaryMapper) {
    this.propertyCardMapper = propertyCardMapper;
    this.cohostSummaryMapper = cohostSummaryMapper;
  }

  toSummary(row) {
    return {
      id: row.id,
      propertyId: row.conversationPropertyId,
      cohostId: row.cohostId,
      role: row.role,
      otherParty: {
        name: row.otherPartyName,
        logoUrl: this.cohostSummaryMapper.toLogoUrl(row.otherPartyLogoPhotoId),
        isDeleted: row.isOtherPartyDeleted,
      },
      propertyLabel: row.propertyLabel,
      isPrivate: row.isPropertyPrivate,
      isReadOnly: row.isReadOnly,
      ownerSharesContact: row.ownerSharesContact,
      cohostSharesContact: row.cohostSharesContact,
      lastMessage: row.messageId && toMessagePreview(row),
      lastMessageAt: row.lastMessageAt,
      unreadCount: row.unreadCount,
    };
  }

  toConversation(row, viewerId) {
    return {
      ...this.toSummary(row),
      card: row.propertyId && this.propertyCardMapper.toListCard(row, viewerId),
      readOnlyReason: row.readOnlyReason,
      blockId: row.blockId,
      readSequence: row.readSequence,
      otherPartyReadSequence: row.otherPartyReadSequence,
      isRevealed: row.isRevealed,
      canReveal: row.role === Role.OWNER && !row.isReadOnly && !row.isRevealed,
      otherRevealedCohostName: row.otherRevealedCohostName,
      canPitch: row.canPitch,
    };
  }
}

import { Dependencies, Injectable } from '@nestjs/common';
import { Role } from '../common/enums';
import { RecordNotFoundException } from '../common/errors/api-exceptions';
import { buildPage } from '../common/pagination';
import { ReviewsService } from '../reviews/reviews.service';
import { ConversationMapper } from './conversation.mapper';
import { ConversationsRepository } from './conversations.repository';

@Injectable()
@Dependencies(ConversationsRepository, ConversationMapper, ReviewsService)
export class ConversationsService {
  constructor(conversationsRepository, conversationMapper, reviewsService) {
    this.conversationsRepository = conversationsRepository;
    this.conversationMapper = conversationMapper;
    this.reviewsService = reviewsService;
  }

  async listConversations(pageQueryDto) {
    const { rows, totalUnreadCount } =
      await this.conversationsRepository.listConversations(pageQueryDto);
    const page = buildPage(rows, {
      limit: pageQueryDto.limit,
      getSortKey: (row) => [row.lastMessageAt, row.id],
      toItem: (row) => this.conversationMapper.toSummary(row),
    });
    return { ...page, totalUnreadCount };
  }

  async createConversation(user, createConversationDto) {
    const { id } = await this.conversationsRepository.createConversation(createConversationDto);
    return this.getConversation(user, id);
  }

  async getConversation(user, conversationId) {
    const row = await this.conversationsRepository.findConversation(conversationId);
    if (!row) {
      throw new RecordNotFoundException('conversationId');
    }
    const reviewEligibility =
      row.role === Role.OWNER ? await this.reviewsService.getReviewEligibility(row.cohostId) : null;
    return { ...this.conversationMapper.toConversation(row, user.id), reviewEligibility };
  }

  async getDisclosures(conversationId) {
    const row = await this.conversationsRepository.findDisclosures(conversationId);
    if (!row) {
      throw new RecordNotFoundException('conversationId');
    }
    const { email, phone, ownerName, propertyTitle } = row;
    return {
      contact: email === null ? null : { email, phone },
      reveal: propertyTitle === null ? null : { ownerName, propertyTitle },
    };
  }

  async getConversationWithContact(user, conversationId) {
    const conversation = await this.getConversation(user, conversationId);
    const isShared = conversation.ownerSharesContact && conversation.cohostSharesContact;
    const contact = isShared ? (await this.getDisclosures(conversationId)).contact : null;
    return { ...conversation, contact };
  }

  async setContactSharing(user, conversationId, { isShared }) {
    await this.conversationsRepository.setContactSharing(conversationId, isShared);
    return this.getConversation(user, conversationId);
  }

  async setReveal(user, conversationId, { isRevealed }) {
    await this.conversationsRepository.setReveal(conversationId, isRevealed);
    return this.getConversation(user, conversationId);
  }
}

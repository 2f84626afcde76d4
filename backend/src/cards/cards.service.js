import { Dependencies, Injectable } from '@nestjs/common';
import { PropertyAccessDeniedException } from '../common/errors/api-exceptions';
import { buildPage } from '../common/pagination';
import { CardsRepository } from './cards.repository';
import { PropertyCardMapper } from './property-card.mapper';

@Injectable()
@Dependencies(CardsRepository, PropertyCardMapper)
export class CardsService {
  constructor(cardsRepository, propertyCardMapper) {
    this.cardsRepository = cardsRepository;
    this.propertyCardMapper = propertyCardMapper;
  }

  async listCards(user, propertyCardQueryDto) {
    const rows = await this.cardsRepository.listCards(propertyCardQueryDto);
    return buildPage(rows, {
      limit: propertyCardQueryDto.limit,
      getSortKey: (row) => [row.publishedAt, row.propertyId],
      toItem: (row) => this.propertyCardMapper.toListCard(row, user.id),
    });
  }

  async getCard(user, propertyId) {
    const row = await this.cardsRepository.findCard(propertyId);
    if (!row) {
      throw new PropertyAccessDeniedException();
    }
    return {
      ...this.propertyCardMapper.toCard(row, user.id),
      canPitch: row.pitchRefusalReason === null,
      pitchRefusalReason: row.pitchRefusalReason,
      conversationId: row.conversationId,
      isRevealed: row.isRevealed,
    };
  }

  async previewCard(user, propertyId, cardPreviewQueryDto) {
    const row = await this.cardsRepository.findCardPreview(propertyId, cardPreviewQueryDto);
    if (!row) {
      throw new PropertyAccessDeniedException();
    }
    return this.propertyCardMapper.toCard(row, user.id);
  }
}

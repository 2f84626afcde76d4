import { Dependencies, Injectable } from '@nestjs/common';
import { QuoteRequestsRepository } from './quote-requests.repository';

@Injectable()
@Dependencies(QuoteRequestsRepository)
export class QuoteRequestsService {
  constructor(quoteRequestsRepository) {
    this.quoteRequestsRepository = quoteRequestsRepository;
  }

  /** The note is a chat message to one co-host, so contact details in it are not refused. */
  async createQuoteRequest(user, createQuoteRequestDto) {
    const quoteRequest =
      await this.quoteRequestsRepository.createQuoteRequest(createQuoteRequestDto);
    return { ...quoteRequest, ownerId: user.id };
  }
}

import { Dependencies, Injectable } from '@nestjs/common';
import { QuoteRequestsRepository } from './quote-requests.repository';

@Injectable()
@Dependencies(QuoteRequestsRepository)
export class QuoteRequestsService {
  constructor(quoteRequestsRepository) {
    this.quoteRequestsRepository = quoteRequestsRepository;
  }

  /** The note is a chat message to one co-host, so contact details in it are not refused. */
  createQuoteRequest(createQuoteRequestDto) {
    return this.quoteRequestsRepository.createQuoteRequest(createQuoteRequestDto);
  }
}

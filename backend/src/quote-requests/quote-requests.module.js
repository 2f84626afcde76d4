import { Module } from '@nestjs/common';
import { QuoteRequestsController } from './quote-requests.controller';
import { QuoteRequestsRepository } from './quote-requests.repository';
import { QuoteRequestsService } from './quote-requests.service';

@Module({
  controllers: [QuoteRequestsController],
  providers: [QuoteRequestsService, QuoteRequestsRepository],
})
export class QuoteRequestsModule {}

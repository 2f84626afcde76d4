import { Bind, Controller, Dependencies, Post } from '@nestjs/common';
import { ApiCreatedResponse } from '@nestjs/swagger';
import { CurrentUser, TypedBody } from '../common/http/parameter-decorators';
import { CreateQuoteRequestDto } from './dto/create-quote-request.dto';
import { QuoteRequestDto } from './dto/quote-request.dto';
import { QuoteRequestsService } from './quote-requests.service';

@Controller('quote-requests')
@Dependencies(QuoteRequestsService)
export class QuoteRequestsController {
  constructor(quoteRequestsService) {
    this.quoteRequestsService = quoteRequestsService;
  }

  @Post()
  @ApiCreatedResponse({ type: QuoteRequestDto })
  @Bind(CurrentUser(), TypedBody(CreateQuoteRequestDto))
  createQuoteRequest(user, createQuoteRequestDto) {
    return this.quoteRequestsService.createQuoteRequest(user, createQuoteRequestDto);
  }
}

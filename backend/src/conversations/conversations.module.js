import { Module } from '@nestjs/common';
import { CardsModule } from '../cards/cards.module';
import { CohostsModule } from '../cohosts/cohosts.module';
import { ReviewsModule } from '../reviews/reviews.module';
import { ConversationEventsService } from './conversation-events.service';
import { ConversationMapper } from './conversation.mapper';
import { ConversationsController } from './conversations.controller';
import { ConversationsRepository } from './conversations.repository';
import { ConversationsService } from './conversations.service';
import { MessagesGateway } from './messages.gateway';
import { MessagesRepository } from './messages.repository';
import { MessagesService } from './messages.service';

@Module({
  imports: [CardsModule, CohostsModule, ReviewsModule],
  controllers: [ConversationsController],
  providers: [
    ConversationEventsService,
    ConversationMapper,
    ConversationsRepository,
    ConversationsService,
    MessagesGateway,
    MessagesRepository,
    MessagesService,
  ],
})
export class ConversationsModule {}

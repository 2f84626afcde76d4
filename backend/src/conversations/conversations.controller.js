import { Bind, Controller, Delete, Dependencies, Get, Post, Put } from '@nestjs/common';
import { ApiCreatedResponse, ApiExtraModels, ApiOkResponse } from '@nestjs/swagger';
import { CurrentUser, TypedBody, TypedQuery, UuidParam } from '../common/http/parameter-decorators';
import { PageQueryDto } from '../common/pagination';
import { ConversationsService } from './conversations.service';
import {
  ConversationDetailDto,
  ConversationDto,
  ConversationPageDto,
  CreateConversationDto,
} from './dto/conversation.dto';
import { ContactSharingDto, DisclosuresDto } from './dto/disclosures.dto';
import { MessagePageDto, MessageQueryDto } from './dto/message.dto';
import { SOCKET_EVENT_DTOS } from './dto/socket-event.dto';
import { MessagesService } from './messages.service';

@Controller('conversations')
@ApiExtraModels(...SOCKET_EVENT_DTOS)
@Dependencies(ConversationsService, MessagesService)
export class ConversationsController {
  constructor(conversationsService, messagesService) {
    this.conversationsService = conversationsService;
    this.messagesService = messagesService;
  }

  @Get()
  @ApiOkResponse({ type: ConversationPageDto })
  @Bind(TypedQuery(PageQueryDto))
  listConversations(pageQueryDto) {
    return this.conversationsService.listConversations(pageQueryDto);
  }

  @Post()
  @ApiCreatedResponse({ type: ConversationDto })
  @Bind(CurrentUser(), TypedBody(CreateConversationDto))
  createConversation(user, createConversationDto) {
    return this.conversationsService.createConversation(user, createConversationDto);
  }

  @Get(':id')
  @ApiOkResponse({ type: ConversationDetailDto })
  @Bind(CurrentUser(), UuidParam('id'))
  getConversation(user, conversationId) {
    return this.conversationsService.getConversationWithContact(user, conversationId);
  }

  @Get(':id/messages')
  @ApiOkResponse({ type: MessagePageDto, description: 'Newest first.' })
  @Bind(UuidParam('id'), TypedQuery(MessageQueryDto))
  listMessages(conversationId, messageQueryDto) {
    return this.messagesService.listMessages(conversationId, messageQueryDto);
  }

  @Get(':id/disclosures')
  @ApiOkResponse({ type: DisclosuresDto })
  @Bind(UuidParam('id'))
  getDisclosures(conversationId) {
    return this.conversationsService.getDisclosures(conversationId);
  }

  @Put(':id/contact-sharing')
  @ApiOkResponse({ type: ConversationDto })
  @Bind(CurrentUser(), UuidParam('id'), TypedBody(ContactSharingDto))
  setContactSharing(user, conversationId, { isShared }) {
    return this.conversationsService.setContactSharing(user, conversationId, { isShared });
  }

  @Put(':id/reveal')
  @ApiOkResponse({ type: ConversationDto })
  @Bind(CurrentUser(), UuidParam('id'))
  revealProperty(user, conversationId) {
    return this.conversationsService.setReveal(user, conversationId, { isRevealed: true });
  }

  @Delete(':id/reveal')
  @ApiOkResponse({ type: ConversationDto })
  @Bind(CurrentUser(), UuidParam('id'))
  endConversationReveal(user, conversationId) {
    return this.conversationsService.setReveal(user, conversationId, { isRevealed: false });
  }
}

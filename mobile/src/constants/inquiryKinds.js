// An inquiry is an owner's first contact with a co-host about one property.
import { CreateQuoteRequestLimits, SendMessageLimits } from '../generated/api-limits';
import { RouteName } from './routeNames';

export const INQUIRY_KIND_BY_ROUTE = {
  [RouteName.REQUEST_QUOTE]: {
    operationType: 'createQuoteRequest',
    requiresSeeking: true,
    title: 'Request a quote',
    noun: 'request',
    sentText: 'Quote requested',
    noteField: {
      label: 'Note',
      placeholder: 'What should the quote cover, and when would you like to start?',
      isOptional: true,
      limits: CreateQuoteRequestLimits.note,
    },
  },
  [RouteName.MESSAGE_COHOST]: {
    operationType: 'messageCohost',
    requiresSeeking: false,
    title: 'New message',
    noun: 'message',
    sentText: 'Message sent',
    noteField: {
      label: 'Your message',
      placeholder: 'Say hello, and ask what you’d like to know.',
      limits: SendMessageLimits.body,
    },
  },
};

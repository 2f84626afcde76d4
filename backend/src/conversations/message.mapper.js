import { extendObject } from '../common/extend-object';
import { toPitch } from '../pitches/pitch.mapper';

export const toMessagePreview = (row) => ({
  id: row.messageId,
  sequence: row.sequence,
  senderRole: row.senderRole,
  kind: row.kind,
  body: row.body,
  sentAt: row.sentAt,
});

export const toMessage = (row) =>
  extendObject(toMessagePreview(row), {
    conversationId: row.conversationId,
    clientId: row.clientId,
    pitch: toPitch(row, row.viewerRole),
    quoteRequest: row.quoteRequestId && { id: row.quoteRequestId, note: row.quoteRequestNote },
  });

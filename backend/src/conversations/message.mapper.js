import { toPitch } from '../pitches/pitch.mapper';

export const toMessagePreview = (row) => ({
  id: row.messageId,
  sequence: row.sequence,
  senderRole: row.senderRole,
  kind: row.kind,
  body: row.body,
  sentAt: row.sentAt,
});

// In Node 20, adding keys after a spread is many times slower than Object.assign.
export const toMessage = (row) =>
  Object.assign(toMessagePreview(row), {
    conversationId: row.conversationId,
    clientId: row.clientId,
    pitch: toPitch(row, row.viewerRole),
    quoteRequest: row.quoteRequestId && { id: row.quoteRequestId, note: row.quoteRequestNote },
  });

import { CONVERSATIONS, REVIEWED_CONVERSATION_MESSAGES } from './data/conversations';
import { readTable } from './read-table';
import { getMonthStart, getTimeDaysAgo, getTimeHoursAgo } from './relative-dates';

async function insertPitch(writer, { conversation, cohost, script, createdAt }) {
  const { propertyId, cohostId } = conversation;
  const [{ services }] = await writer.queryRows(
    `SELECT ARRAY(
       SELECT service FROM unnest(services_needed) AS service WHERE service = ANY ($2::text[])
     ) AS services FROM properties WHERE id = $1`,
    [propertyId, cohost.services],
  );
  return writer.insertRow('pitches', {
    propertyId,
    cohostId,
    conversationId: conversation.id,
    services,
    feeModel: cohost.feeModel,
    feeValue: cohost.feeValue,
    availableFrom: getMonthStart(script.stage === 'won' ? 0 : 1),
    noticeDays: 30,
    isCleaningBilledSeparately: false,
    status: script.isUnread && !script.messages ? 'sent' : 'read',
    createdAt,
    endedAt: script.pitch.status ? conversation.lastMessageAt : null,
    ...script.pitch,
  });
}

/** @param {object} script An item of CONVERSATIONS. */
async function insertConversation(writer, script) {
  const { quoteRequest, pitch, messages = [], sharedBy = [] } = script;
  const property = writer.propertyByTitle.get(script.propertyTitle);
  const cohost = writer.cohostByKey.get(script.cohostKey);
  const parties = { propertyId: property.id, cohostId: cohost.id };
  const entries = [
    quoteRequest && { senderRole: 'owner', kind: 'quote_request', body: '' },
    pitch && { senderRole: 'cohost', kind: 'pitch', body: '' },
    ...messages.map(([senderRole, body]) => ({ senderRole, kind: 'text', body })),
  ].filter(Boolean);
  // Messages are spaced by the co-host's reply time, so the measured value matches the profile.
  const getSentAt = (sequence) =>
    getTimeHoursAgo(
      script.hoursAgo + ((entries.length - sequence) * cohost.medianReplyMinutes) / 60,
    );
  const getReadSequence = (role) =>
    script.isUnread && entries.at(-1).senderRole !== role ? entries.length - 1 : entries.length;

  const conversation = await writer.insertRow('conversations', {
    ...parties,
    ownerId: property.ownerId,
    ownerSharesContact: sharedBy.includes('owner'),
    cohostSharesContact: sharedBy.includes('cohost'),
    lastSequence: entries.length,
    ownerReadSequence: getReadSequence('owner'),
    cohostReadSequence: getReadSequence('cohost'),
    createdAt: getSentAt(1),
    lastMessageAt: getSentAt(entries.length),
  });
  const conversationId = conversation.id;

  for (const [index, entry] of entries.entries()) {
    const createdAt = getSentAt(index + 1);
    if (entry.kind === 'quote_request') {
      const values = { ...parties, conversationId, note: quoteRequest, createdAt };
      entry.quoteRequestId = (await writer.insertRow('quote_requests', values)).id;
    } else if (entry.kind === 'pitch') {
      entry.pitchId = (await insertPitch(writer, { conversation, cohost, script, createdAt })).id;
    }
    await writer.insertRow('messages', {
      ...entry,
      conversationId,
      sequence: index + 1,
      senderId: entry.senderRole === 'owner' ? property.ownerId : cohost.userId,
      sentAt: createdAt,
    });
  }
  return conversation;
}

export async function insertConversations(writer) {
  for (const script of CONVERSATIONS) {
    const { id, propertyId, cohostId, ownerId } = await insertConversation(writer, script);
    await writer.insertRow('leads', {
      propertyId,
      cohostId,
      stage: script.stage,
      remindAt: script.remindInHours && getTimeHoursAgo(-script.remindInHours),
    });
    if (script.isRevealed) {
      await writer.queryRows('UPDATE properties SET revealed_to_cohost_id = $2 WHERE id = $1', [
        propertyId,
        cohostId,
      ]);
    }
    if (script.report) {
      await writer.insertRow('reports', {
        ...script.report,
        reporterId: ownerId,
        targetType: 'conversation',
        targetId: id,
      });
    }
  }
}

export async function insertReviews(writer) {
  for (const { cohostKey, propertyTitle, daysAgo, ...columns } of readTable('reviews')) {
    const conversation = await insertConversation(writer, {
      cohostKey,
      propertyTitle,
      hoursAgo: (daysAgo + 2) * 24,
      messages: REVIEWED_CONVERSATION_MESSAGES,
    });
    const [{ authorName }] = await writer.queryRows(
      'SELECT build_review_signature($1) AS author_name',
      [conversation.ownerId],
    );
    await writer.insertRow('reviews', {
      ...columns,
      cohostId: conversation.cohostId,
      authorId: conversation.ownerId,
      conversationId: conversation.id,
      authorName,
      submittedAt: getTimeDaysAgo(daysAgo),
    });
  }
}

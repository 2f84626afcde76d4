import { CONVERSATIONS, REVIEWED_CONVERSATION_MESSAGES } from './data/conversations';
import { readTable } from './read-table';
import { getMonthStart, getTimeDaysAgo, getTimeHoursAgo } from './relative-dates';

function insertPitch(writer, { conversation, cohost, script, createdAt }) {
  const { propertyId, cohostId } = conversation;
  const { servicesNeeded } = writer.propertyByTitle.get(script.propertyTitle);
  return writer.insertRow('pitches', {
    propertyId,
    cohostId,
    conversationId: conversation.id,
    services: servicesNeeded.filter((service) => cohost.services.includes(service)),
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

// A trigger on messages may have created the row already.
function saveLead(writer, { cohostId, propertyId }, { stage, remindInHours }) {
  return writer.queryRows(
    `INSERT INTO leads (cohost_id, property_id, stage, remind_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (cohost_id, property_id) DO UPDATE SET stage = $3, remind_at = $4`,
    [cohostId, propertyId, stage, remindInHours && getTimeHoursAgo(-remindInHours)],
  );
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
  // The spacing of these messages becomes the co-host's measured reply time.
  const getSentAt = (sequence) =>
    getTimeHoursAgo(script.hoursAgo + ((entries.length - sequence) * cohost.replyMinutes) / 60);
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
  await saveLead(writer, conversation, script);
  return conversation;
}

export async function insertConversations(writer) {
  for (const script of CONVERSATIONS) {
    const { id, propertyId, cohostId, ownerId } = await insertConversation(writer, script);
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
      stage: columns.relationship === 'worked' ? 'won' : 'lost',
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

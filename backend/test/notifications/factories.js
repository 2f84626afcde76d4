import dayjs from 'dayjs';
import { createApprovedCohost, createSeekingProperty } from '../factories';
import { insertRow } from '../support/database';

export const getTimeInMinutes = (minuteCount) => dayjs().add(minuteCount, 'minute').toDate();

export const createNotification = (account, overrides) =>
  insertRow('notifications', {
    userId: account.userId,
    kind: 'pitch',
    title: 'New pitch',
    body: 'A co-host sent you a pitch.',
    path: '/properties',
    ...overrides,
  });

export const createEmailDueNotification = (account, overrides) =>
  createNotification(account, { emailDueAt: getTimeInMinutes(-1), ...overrides });

/** Returns a lead's row with its `cohost`. By default the reminder is due. */
export async function createReminder({ cohost, remindAt = getTimeInMinutes(-1) } = {}) {
  const account = cohost ?? (await createApprovedCohost());
  const property = await createSeekingProperty();
  const lead = await insertRow('leads', {
    cohostId: account.id,
    propertyId: property.id,
    remindAt,
  });
  return { ...lead, cohost: account };
}

import { ACCOUNT_OPERATIONS } from './accountOperations';
import { CONVERSATION_OPERATIONS } from './conversationOperations';
import { LEAD_OPERATIONS } from './leadOperations';
import { PROFILE_OPERATIONS } from './profileOperations';
import { PROPERTY_OPERATIONS } from './propertyOperations';
import { HIRING_OPERATIONS } from './hiringOperations';

/**
 * A kind of queued write. Its key and its variables are stored on devices, so changing either
 * needs an outbox migration.
 *
 * @typedef {object} OutboxOperation
 * @property {(variables: object, requestConfig: object, itemId: string) => Promise<any>} send
 * @property {(variables: object) => string} getLabel Names the item in "Waiting to send".
 * @property {(variables: object) => string} [getText] What the user typed, to show and copy.
 * @property {(variables: object) => string} [getResourceKey] What the item creates or changes.
 * @property {(variables: object) => string[]} [getDependencyKeys] The item waits while an earlier
 *   item with one of these resource keys is refused.
 * @property {(variables: object) => [string, object]} [getEditRoute] The route name and
 *   parameters of the screen where the user can correct a refused item.
 * @property {(result: any, variables: object) => any} [onSent] Updates the query cache. The
 *   default refetches what is on screen.
 */

/** @type {Record<string, OutboxOperation>} */
export const OUTBOX_OPERATIONS = {
  ...ACCOUNT_OPERATIONS,
  ...CONVERSATION_OPERATIONS,
  ...HIRING_OPERATIONS,
  ...LEAD_OPERATIONS,
  ...PROFILE_OPERATIONS,
  ...PROPERTY_OPERATIONS,
};

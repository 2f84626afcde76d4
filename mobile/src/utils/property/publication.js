import { PropertyAction, PropertyStatus } from '../../generated/api-enums';

/** Publish, resume or reopen: whichever action leads from the property's status to `seeking`. */
export const findPublishAction = (property) =>
  property.availableActions.find(({ status }) => status === PropertyStatus.SEEKING) ?? {
    action: PropertyAction.PUBLISH,
  };

/** With a change unsent, the server would publish a version that the owner has already replaced. */
export function canPublish(property) {
  const { status, refusalReason } = findPublishAction(property);
  return Boolean(status) && !refusalReason && property.outboxItems.length === 0;
}

// Keeps the profile's outbox items consistent when the co-host edits a step again.
import { listPhotoIds } from '../utils/profile/profileValues';
import {
  isProfileSubmissionItem,
  isProfileUpdateItem,
  isProfileUploadItem,
} from '../utils/profile/queuedProfile';

export const discardItems = (outbox, items) =>
  Promise.all(items.map((item) => outbox.discard(item.id)));

/** Removes updates that a newer one contains, and moves a queued submission behind that one. */
export async function discardSupersededUpdates(outbox, supersededItems) {
  if (supersededItems.length === 0) {
    return;
  }
  const submissionItems = outbox.items.filter(isProfileSubmissionItem);
  await discardItems(outbox, [...submissionItems, ...supersededItems]);
  if (submissionItems.length > 0) {
    outbox.enqueue('submitProfile', {});
  }
}

/** Cancels a step's uploads that neither its form `values` nor a queued update refers to. */
export function discardUnusedUploads(outbox, stepId, values) {
  const stepItems = outbox.items.filter((item) => item.variables.stepId === stepId);
  const queuedChanges = stepItems.filter(isProfileUpdateItem).map((item) => item.variables.changes);
  const usedPhotoIds = [values, ...queuedChanges].flatMap(listPhotoIds);
  const isUnused = (item) => !usedPhotoIds.includes(item.variables.photoId);
  return discardItems(outbox, stepItems.filter(isProfileUploadItem).filter(isUnused));
}

// Applies a change to loaded leads as the server will, so that it shows before it is sent.
/** @import { LeadDto, LeadPageDto } from '../../generated/api-types' */
import { LeadStage } from '../../generated/api-enums';

/**
 * `lead` is the lead before the change, which lets a list that lacks it gain it while offline.
 *
 * @typedef {{ lead: LeadDto, changes: Partial<LeadDto> }} LeadUpdate
 */

const CLOSED_STAGES = [LeadStage.WON, LeadStage.LOST];

export const findLead = (leads, propertyId) => leads.find((lead) => lead.propertyId === propertyId);

/** The server's `isReminderDue` goes stale in the cache, so this uses the device's clock. */
export const isReminderDue = ({ remindAt }) =>
  remindAt !== null && Date.parse(remindAt) <= Date.now();

/** Returns `lead` unchanged when `update` is for another lead. */
export function applyUpdateToLead(lead, update) {
  if (lead.propertyId !== update.lead.propertyId) {
    return lead;
  }
  const changedLead = { ...lead, ...update.changes };
  return CLOSED_STAGES.includes(changedLead.stage)
    ? { ...changedLead, canSetReminder: false, remindAt: null }
    : { ...changedLead, canSetReminder: changedLead.card !== null };
}

/** Returns the leads that have a reminder after `update`, earliest first. */
export function applyUpdateToReminders(leads, update) {
  return (findLead(leads, update.lead.propertyId) ? leads : [...leads, update.lead])
    .map((lead) => applyUpdateToLead(lead, update))
    .filter((lead) => lead.remindAt !== null)
    .sort((first, second) => Date.parse(first.remindAt) - Date.parse(second.remindAt));
}

function moveStageCount(stageCounts, previousStage, stage) {
  const decremented = { ...stageCounts, [previousStage]: stageCounts[previousStage] - 1 };
  return { ...decremented, [stage]: decremented[stage] + 1 };
}

/** @param {LeadPageDto[]} pages A list of the leads in `stageFilter`, or of all leads. */
export function applyUpdateToPages(pages, update, stageFilter) {
  const loadedLeads = pages.flatMap((page) => page.items);
  const loadedLead = findLead(loadedLeads, update.lead.propertyId);
  const previousStage = (loadedLead ?? update.lead).stage;
  const stage = update.changes.stage ?? previousStage;
  const isAdded = !loadedLead && stage === stageFilter && stage !== previousStage;

  return pages.map((page, pageIndex) => ({
    ...page,
    items: (isAdded && pageIndex === 0 ? [update.lead, ...page.items] : page.items)
      .map((lead) => applyUpdateToLead(lead, update))
      .filter((lead) => !stageFilter || lead.stage === stageFilter),
    stageCounts: page.stageCounts && moveStageCount(page.stageCounts, previousStage, stage),
  }));
}

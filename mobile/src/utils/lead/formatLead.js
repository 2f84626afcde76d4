import { formatRelativeDay, formatTime } from '../formatDate';
import { joinDetails } from '../formatText';
import { formatCardTitle } from '../property/formatProperty';
import { isReminderDue } from './leadUpdates';

export const formatLeadTitle = ({ card }) =>
  card ? formatCardTitle(card) : 'This search has ended';

/** `all 3 services match`, `1 of 2 services match` */
function formatServiceMatch({ sharedServiceCount, neededServiceCount }) {
  if (sharedServiceCount === 0) {
    return 'no services match';
  }
  if (sharedServiceCount < neededServiceCount) {
    return `${sharedServiceCount} of ${neededServiceCount} services match`;
  }
  const phraseByCount = { 1: 'service matches', 2: 'both services match' };
  return phraseByCount[neededServiceCount] ?? `all ${neededServiceCount} services match`;
}

/** `Blakeslee · 1 of 2 services match` */
export function formatLeadSummary({ card, fitBreakdown }) {
  if (!card) {
    return 'Its details are no longer available';
  }
  return joinDetails(
    card.townOrCounty,
    fitBreakdown.townPoints > 0 ? formatServiceMatch(fitBreakdown) : 'outside your towns',
  );
}

/** `today, 4:00 PM`, `Feb 1, 9:00 AM` */
export function formatReminderTime(remindAt) {
  const day = formatRelativeDay(remindAt);
  const isCalendarDate = /\d/.test(day);
  return `${isCalendarDate ? day : day.toLowerCase()}, ${formatTime(remindAt)}`;
}

/** `Follow up today, 4:00 PM`, `Due yesterday, 9:00 AM` */
export const formatReminder = (lead) =>
  `${isReminderDue(lead) ? 'Due' : 'Follow up'} ${formatReminderTime(lead.remindAt)}`;

/** The four parts of a lead's fit score, each with the reason for its points. */
export function describeFitFactors({ card, fitBreakdown }) {
  const { townPoints, servicePoints, capacityPoints, insurancePoints } = fitBreakdown;
  return [
    {
      label: 'Location',
      points: townPoints,
      maxPoints: 40,
      reason:
        townPoints > 0
          ? `You work in ${card.townOrCounty}`
          : `${card.townOrCounty} is outside your towns`,
    },
    {
      label: 'Services',
      points: servicePoints,
      maxPoints: 40,
      reason: `You offer ${fitBreakdown.sharedServiceCount} of ${fitBreakdown.neededServiceCount} needed`,
    },
    {
      label: 'Capacity',
      points: capacityPoints,
      maxPoints: 10,
      reason: capacityPoints > 0 ? 'You have room for a home' : 'Your profile shows no openings',
    },
    {
      label: 'Insurance',
      points: insurancePoints,
      maxPoints: 10,
      reason: insurancePoints > 0 ? 'Verified by Pinekey' : 'Not verified yet',
    },
  ];
}

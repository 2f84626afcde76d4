// The wording of reviews, reports and logged decisions, as staff see them.
import { RELATIONSHIP_LABELS } from '../../constants/labels';
import { REPORT_TARGET_NOUNS } from '../../constants/reportLabels';
import {
  DECISION_ACTION_BADGES,
  DECISION_SUBJECT_LABELS,
  MESSAGE_KIND_LABELS,
  SENDER_ROLE_LABELS,
} from '../../constants/staffLabels';
import { DecisionAction, DecisionSubjectType } from '../../generated/api-enums';
import { formatRelativeDay, formatTime } from '../formatDate';
import { capitalizeText, joinDetails } from '../formatText';

const formatTimestamp = (date) => `${formatRelativeDay(date)}, ${formatTime(date)}`;

/** Entries for DefinitionList. */
export const listReviewFacts = ({ authorName, relationship, hasAcceptedPitch }) => [
  { label: 'Signed', value: authorName },
  { label: 'Says they', value: `${RELATIONSHIP_LABELS[relationship]} this co-host` },
  { label: 'On Pinekey', value: hasAcceptedPitch ? 'Accepted their pitch' : 'No accepted pitch' },
];

export const formatReportTarget = ({ targetType, businessName, propertyTitle }) =>
  joinDetails(capitalizeText(REPORT_TARGET_NOUNS[targetType]), businessName, propertyTitle);

export const formatMessageByline = ({ senderRole, kind, sentAt }) =>
  joinDetails(SENDER_ROLE_LABELS[senderRole], MESSAGE_KIND_LABELS[kind], formatTimestamp(sentAt));

export const formatDecisionByline = ({ actor, createdAt }) =>
  joinDetails(`By ${actor.name}`, formatTimestamp(createdAt));

/** Props for Badge. */
export function describeDecisionAction({ subjectType, action }) {
  const subject = DECISION_SUBJECT_LABELS[subjectType];
  const isReport = subjectType === DecisionSubjectType.REPORT;
  switch (action) {
    case DecisionAction.APPROVED:
      return { label: `${subject} ${isReport ? 'upheld' : 'approved'}`, tone: 'brand' };
    case DecisionAction.REJECTED:
      return { label: `${subject} ${isReport ? 'dismissed' : 'rejected'}` };
    default:
      return DECISION_ACTION_BADGES[action];
  }
}

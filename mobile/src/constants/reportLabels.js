import { ReportCategory, ReportTargetType } from '../generated/api-enums';

export const REPORT_TARGET_NOUNS = {
  [ReportTargetType.PROFILE]: 'profile',
  [ReportTargetType.CARD]: 'property',
  [ReportTargetType.REVIEW]: 'review',
  [ReportTargetType.CONVERSATION]: 'conversation',
};

export const REPORT_CATEGORY_LABELS = {
  [ReportCategory.SPAM]: 'Spam',
  [ReportCategory.SCAM]: 'Scam or fraud',
  [ReportCategory.HARASSMENT]: 'Harassment',
  [ReportCategory.MISLEADING]: 'False or misleading',
  [ReportCategory.PRIVACY]: 'Privacy violation',
  [ReportCategory.OTHER]: 'Something else',
};

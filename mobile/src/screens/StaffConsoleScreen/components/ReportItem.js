import { AccountSummary } from '../../../components/staff/AccountSummary';
import { ConflictNotice } from '../../../components/staff/ConflictNotice';
import { InsetRow } from '../../../components/staff/InsetRow';
import { Quote } from '../../../components/staff/Quote';
import { Badge, BadgeRow, Column, Divider, IconTile, Stars } from '../../../components/ui';
import { REPORT_CATEGORY_LABELS, REPORT_TARGET_NOUNS } from '../../../constants/reportLabels';
import { RouteName } from '../../../constants/routeNames';
import { ReportTargetType } from '../../../generated/api-enums';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { formatCount } from '../../../utils/formatText';
import { formatReportTarget } from '../../../utils/staff/describeModeration';
import { QueueCard } from './QueueCard';
import { ReportActions } from './ReportActions';

function ReportLinks({ report: { id: reportId, targetType, cohostId, reportedAccount } }) {
  const { navigate } = useAppNavigation();
  return (
    <Column gap="sm">
      {targetType === ReportTargetType.CONVERSATION && (
        <InsetRow
          icon="chatbubbles-outline"
          title="Read the conversation"
          onPress={() => navigate(RouteName.STAFF_REPORTED_CONVERSATION, { reportId })}
        />
      )}
      {cohostId && (
        <InsetRow
          icon="reader-outline"
          title="Co-host’s profile"
          onPress={() => navigate(RouteName.STAFF_COHOST, { cohostId })}
        />
      )}
      {reportedAccount && (
        <InsetRow
          icon="time-outline"
          title="Earlier decisions"
          onPress={() => navigate(RouteName.STAFF_DECISIONS, { accountId: reportedAccount.id })}
        />
      )}
    </Column>
  );
}

export function ReportItem({ item: report, ...cardProps }) {
  const { isPrivateSearch, otherReportCount, reportedAccount, reviewRating, targetText } = report;
  const targetNoun = REPORT_TARGET_NOUNS[report.targetType];
  return (
    <QueueCard
      leading={<IconTile icon="flag-outline" tone="danger" />}
      title={REPORT_CATEGORY_LABELS[report.category]}
      subtitle={formatReportTarget(report)}
      {...cardProps}
    >
      {(isPrivateSearch || otherReportCount > 0) && (
        <BadgeRow>
          {isPrivateSearch && <Badge label="Private search" icon="lock-closed" tone="private" />}
          {otherReportCount > 0 && (
            <Badge label={formatCount(otherReportCount, 'other report')} tone="warning" />
          )}
        </BadgeRow>
      )}
      <AccountSummary label="Reported by" account={report.reporter} />
      {Boolean(report.note) && <Quote text={report.note} />}
      <Divider />
      <AccountSummary label="About" account={reportedAccount ?? { name: 'a deleted account' }} />
      {reviewRating !== null && <Stars rating={reviewRating} />}
      {Boolean(targetText) && <Quote label={`From their ${targetNoun}`} text={targetText} />}
      <ReportLinks report={report} />
      {report.canDecide ? (
        <ReportActions report={report} />
      ) : (
        <ConflictNotice title="This report is by you or about you" />
      )}
    </QueueCard>
  );
}

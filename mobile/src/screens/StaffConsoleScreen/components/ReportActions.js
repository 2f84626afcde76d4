import { ReasonButton } from '../../../components/staff/ReasonButton';
import { Column } from '../../../components/ui';
import { REPORT_ACTION_PROMPTS, REPORT_DISMISSAL_PROMPT } from '../../../constants/reasonPrompts';
import { QueueName } from '../../../constants/staffLabels';
import { DecisionStatus } from '../../../generated/api-enums';
import { useQueueDecision } from '../../../hooks/staff/useStaffMutations';
import { formatReportTarget } from '../../../utils/staff/describeModeration';

const PRIVATE_SEARCH_NOTICE = {
  tone: 'private',
  icon: 'lock-closed',
  message: 'This is a private search, so the co-host gets standard wording and never your words.',
};

export function ReportActions({ report }) {
  const decision = useQueueDecision(QueueName.REPORTS, report);

  const renderButton = (prompt, outcome) => (
    <ReasonButton
      key={prompt.buttonLabel}
      prompt={prompt}
      subjectId={report.id}
      subjectName={formatReportTarget(report)}
      notice={report.isPrivateSearch && PRIVATE_SEARCH_NOTICE}
      onSubmit={(reason) => decision.mutateAsync({ ...outcome, reason })}
      isCompact
    />
  );

  return (
    <Column gap="sm">
      {report.availableActions.map((action) =>
        renderButton(REPORT_ACTION_PROMPTS[action], { status: DecisionStatus.APPROVED, action }),
      )}
      {renderButton(REPORT_DISMISSAL_PROMPT, { status: DecisionStatus.REJECTED })}
    </Column>
  );
}

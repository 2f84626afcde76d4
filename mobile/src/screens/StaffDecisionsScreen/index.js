import { EmptyState, PagedList, Screen } from '../../components/layout';
import { Quote } from '../../components/staff/Quote';
import {
  Badge,
  BadgeRow,
  Caption,
  Card,
  Column,
  Text,
  TextCardListSkeleton,
} from '../../components/ui';
import { useDecisionLog } from '../../hooks/staff/useStaffQueries';
import { joinDetails } from '../../utils/formatText';
import { describeDecisionAction, formatDecisionByline } from '../../utils/staff/describeModeration';

const DecisionCard = ({ decision }) => (
  <Card accessible>
    <BadgeRow>
      <Badge {...describeDecisionAction(decision)} />
    </BadgeRow>
    <Column gap="xxs">
      <Text variant="heading">
        {joinDetails(decision.subjectAccount.name, decision.subjectName)}
      </Text>
      <Caption>{formatDecisionByline(decision)}</Caption>
    </Column>
    {Boolean(decision.reason) && <Quote text={decision.reason} />}
  </Card>
);

export function StaffDecisionsScreen({ route }) {
  const accountId = route.params?.accountId;
  const query = useDecisionLog(accountId);
  return (
    <Screen title={accountId ? 'Earlier decisions' : 'Decision log'} query={query}>
      <PagedList
        query={query}
        renderItem={(decision) => <DecisionCard decision={decision} />}
        skeleton={<TextCardListSkeleton />}
        emptyState={
          <EmptyState
            subject="signpost"
            title="No decisions yet"
            message="Each decision appears here with who made it, when and why."
          />
        }
      />
    </Screen>
  );
}

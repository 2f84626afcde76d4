import { View } from 'react-native';
import { EmptyState, PagedList, Screen } from '../../components/layout';
import { Button, Caption, Column, Notice, Text, TextCardListSkeleton } from '../../components/ui';
import { Role } from '../../generated/api-enums';
import { useReportedMessages } from '../../hooks/staff/useStaffQueries';
import { formatMessageByline } from '../../utils/staff/describeModeration';
import { useStyles } from './StaffReportedConversationScreen.styles';

function ReportedMessage({ message }) {
  const styles = useStyles();
  const isFromCohost = message.senderRole === Role.COHOST;
  return (
    <Column accessible gap="xs" align={isFromCohost ? 'flex-end' : 'flex-start'}>
      <Caption>{formatMessageByline(message)}</Caption>
      <View style={[styles.bubble, isFromCohost && styles.cohostBubble]}>
        {message.body ? <Text selectable>{message.body}</Text> : <Caption>No text</Caption>}
      </View>
    </Column>
  );
}

export function StaffReportedConversationScreen({ route }) {
  const query = useReportedMessages(route.params.reportId);
  return (
    <Screen title="Reported conversation" query={query}>
      <PagedList
        query={query}
        renderItem={(message) => <ReportedMessage message={message} />}
        onEndReached={null}
        header={
          <>
            <Notice icon="eye" message="You can read this only until the report is decided." />
            {query.hasNextPage && (
              <Button
                label="Show earlier messages"
                variant="secondary"
                isLoading={query.isFetchingNextPage}
                onPress={query.fetchNextPage}
                isCompact
              />
            )}
          </>
        }
        skeleton={<TextCardListSkeleton />}
        emptyState={
          <EmptyState
            subject="mailbox"
            title="No messages"
            message="Neither person has written anything."
          />
        }
      />
    </Screen>
  );
}

import { useState } from 'react';
import { Icon, ListRow, Text } from '../../../components/ui';
import { spacing } from '../../../theme';

export function QuestionRow({ question, answer }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ListRow
        title={question}
        aria-expanded={isExpanded}
        trailing={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textSubtle" />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Text color="textSubtle" style={{ paddingBottom: spacing.lg }}>
          {answer}
        </Text>
      )}
    </>
  );
}

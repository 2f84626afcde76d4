import { Screen, ScrollBody } from '../../components/layout';
import { ListCard, Section } from '../../components/ui';
import { QuestionRow } from './components/QuestionRow';
import { HELP_TOPICS } from './helpTopics';

export function HelpScreen() {
  return (
    <Screen title="Help">
      <ScrollBody gap="xxl">
        {HELP_TOPICS.map(({ title, entries }) => (
          <Section key={title} title={title}>
            <ListCard>
              {entries.map((entry) => (
                <QuestionRow key={entry.question} {...entry} />
              ))}
            </ListCard>
          </Section>
        ))}
      </ScrollBody>
    </Screen>
  );
}

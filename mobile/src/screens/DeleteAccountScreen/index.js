import { Screen, ScrollBody } from '../../components/layout';
import { BulletList, Button, Card, Notice, Section, Text } from '../../components/ui';
import { Role } from '../../generated/api-enums';
import { useAccountDeletion } from '../../hooks/account/useAccountDeletion';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';

const ERASED_ITEMS = [
  'Your name, e-mail and phone number',
  'Your properties, co-host profile and photos',
  'The text of your messages, pitches and quote requests',
  'Reviews by you or about you, and your claims and reports',
  'Drafts and unsent items on this device',
];
const KEPT_ITEMS = [
  'What other people wrote to you, in a read-only conversation on their side',
  'The fee and terms of past pitches, and the dates of our team’s decisions, without your name',
];

export function DeleteAccountScreen() {
  const user = useCurrentUser();
  const { confirmDeletion, isPending } = useAccountDeletion();
  return (
    <Screen
      title="Delete account"
      footer={
        <Button
          label="Delete my account"
          variant="danger"
          isLoading={isPending}
          onPress={confirmDeletion}
        />
      }
    >
      <ScrollBody>
        <Text color="textSubtle">
          This deletes <Text weight="bold">{user.email}</Text> from Pinekey right away and signs you
          out everywhere. It can’t be undone.
        </Text>
        <Section title="What we erase">
          <Card>
            <BulletList items={ERASED_ITEMS} />
          </Card>
        </Section>
        <Section title="What stays">
          <Card>
            <BulletList items={KEPT_ITEMS} />
          </Card>
        </Section>
        {user.roles.includes(Role.OWNER) && (
          <Notice
            tone="private"
            icon="eye-off"
            title="If you have a private search"
            message="All your conversations end at once. A co-host who talks with you about two properties may guess that both are yours."
          />
        )}
      </ScrollBody>
    </Screen>
  );
}

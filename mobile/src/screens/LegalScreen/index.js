import { Screen, ScrollBody } from '../../components/layout';
import { BulletList, Section, Text } from '../../components/ui';
import { PRIVACY_POLICY } from './privacyPolicy';
import { TERMS } from './terms';

function LegalScreen({ title, summary, sections }) {
  return (
    <Screen title={title}>
      <ScrollBody gap="xxl" tabIndex={0}>
        <Text color="textSubtle">{summary}</Text>
        {sections.map(({ heading, text, bulletPoints }) => (
          <Section key={heading} title={heading}>
            {text && <Text selectable>{text}</Text>}
            {bulletPoints && <BulletList items={bulletPoints} />}
          </Section>
        ))}
      </ScrollBody>
    </Screen>
  );
}

export const TermsScreen = () => <LegalScreen {...TERMS} />;

export const PrivacyPolicyScreen = () => <LegalScreen {...PRIVACY_POLICY} />;

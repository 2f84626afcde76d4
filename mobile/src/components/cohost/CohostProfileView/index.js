import { Chip, Column, Row, Section, Text } from '../../ui';
import { ServiceChips } from '../ServiceChips';
import { FactsSection } from './FactsSection';
import { PortfolioSection } from './PortfolioSection';
import { ProfileSummary } from './ProfileSummary';
import { RatingsSection } from './RatingsSection';
import { ReferencesSection } from './ReferencesSection';
import { TownsSection } from './TownsSection';

/**
 * The body of a public profile, for a ScrollBody with its usual margins.
 *
 * @param {object} props
 * @param {object} props.cohost A CohostSummaryDto, optionally with the `about`, `portfolio` and
 *   `references` of a CohostDto.
 * @param {import('react').ReactNode} [props.reviewsSection]
 */
export function CohostProfileView({ cohost, reviewsSection }) {
  const { about, services, specialties, portfolio = [], references = [] } = cohost;
  return (
    <Column gap="xxl">
      <ProfileSummary cohost={cohost} />
      {Boolean(about) && (
        <Section title="About">
          <Text>{about}</Text>
        </Section>
      )}
      <Section title="Services">
        <ServiceChips services={services} />
      </Section>
      {specialties.length > 0 && (
        <Section title="Specialties">
          <Row gap="sm" isWrapping>
            {specialties.map((specialty) => (
              <Chip key={specialty} label={specialty} />
            ))}
          </Row>
        </Section>
      )}
      {portfolio.length > 0 && <PortfolioSection portfolio={portfolio} />}
      {reviewsSection}
      <RatingsSection cohost={cohost} />
      <FactsSection cohost={cohost} />
      <TownsSection townIds={cohost.townIds} />
      {references.length > 0 && <ReferencesSection references={references} />}
    </Column>
  );
}

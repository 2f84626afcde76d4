import { CohostProfileView } from '../../components/cohost/CohostProfileView';
import {
  ErrorState,
  hasUsableData,
  QueryContent,
  Screen,
  ScrollBody,
} from '../../components/layout';
import { Hero, HeroScreen } from '../../components/layout/HeroScreen';
import { ShareButton } from '../../components/layout/ShareButton';
import { CardListSkeleton, ProfileSkeleton, Section } from '../../components/ui';
import { useCohost } from '../../hooks/discovery/useCohosts';
import { useStyles } from './CohostScreen.styles';
import { ContactFooter } from './components/ContactFooter';
import { ProfileMenu } from './components/ProfileMenu';
import { ReviewsSection } from './components/ReviewsSection';

const HERO_PALETTE = 'dusk';

export function CohostScreen({ route }) {
  const styles = useStyles();
  const cohostQuery = useCohost(route.params.cohostId);
  if (!hasUsableData(cohostQuery)) {
    return (
      <Screen title="Co-host">
        <QueryContent query={cohostQuery} skeleton={<ProfileSkeleton />} />
      </Screen>
    );
  }

  const cohost = cohostQuery.data;
  const actions = (
    <>
      <ShareButton title={cohost.businessName} path={`cohosts/${cohost.id}`} />
      {!cohost.isOwn && <ProfileMenu cohost={cohost} />}
    </>
  );
  const pendingState = cohostQuery.error ? (
    <ErrorState query={cohostQuery} isCompact />
  ) : (
    <CardListSkeleton cardCount={2} />
  );
  const reviewsSection = cohostQuery.isPlaceholderData ? (
    <Section title="Reviews">{pendingState}</Section>
  ) : (
    <ReviewsSection cohost={cohost} />
  );

  return (
    <HeroScreen
      title={cohost.businessName}
      palette={HERO_PALETTE}
      query={cohostQuery}
      actions={actions}
      footer={!cohost.isOwn && <ContactFooter cohost={cohost} />}
    >
      {(onScroll) => (
        <ScrollBody query={cohostQuery} onScroll={onScroll} gap="none">
          <Hero palette={HERO_PALETTE} style={styles.hero} />
          <CohostProfileView cohost={cohost} reviewsSection={reviewsSection} />
        </ScrollBody>
      )}
    </HeroScreen>
  );
}

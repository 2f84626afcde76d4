import { useState } from 'react';
import { View } from 'react-native';
import { hasUsableData, PagedList, Screen, ScrollBody } from '../../components/layout';
import { SegmentedControl } from '../../components/ui';
import { usePitchReadReceipts } from '../../hooks/pitch/usePitchReadReceipts';
import { useReceivedPitches } from '../../hooks/pitch/useReceivedPitches';
import { ComparisonTable } from './components/ComparisonTable';
import { NoPitchesState } from './components/NoPitchesState';
import { EstimateFootnote, PitchNotices } from './components/PitchNotices';
import { ReceivedPitchCard } from './components/ReceivedPitchCard';
import { useStyles } from './PitchesScreen.styles';

const VIEW_OPTIONS = [
  { value: 'list', label: 'Pitches' },
  { value: 'comparison', label: 'Compare' },
];
// Measured against the viewport, because a pitch can be taller than the screen.
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 25 };

export function PitchesScreen({ route }) {
  const styles = useStyles();
  const query = useReceivedPitches(route.params.propertyId);
  const { items, property, openPitches } = query;
  const [view, setView] = useState('list');
  // Indexes, because the list reports no change when a new pitch takes a visible index.
  const [visibleIndexes, setVisibleIndexes] = useState([]);
  const canCompare = hasUsableData(query) && openPitches.length > 1;
  const isComparing = canCompare && view === 'comparison';
  const isNew = usePitchReadReceipts(
    isComparing ? openPitches : items.filter((pitch, index) => visibleIndexes.includes(index)),
  );
  const notices = hasUsableData(query) && (
    <PitchNotices property={property} openPitches={openPitches} />
  );

  return (
    <Screen title={property?.title ?? 'Pitches'} query={query}>
      {canCompare && (
        <View style={styles.viewSwitch}>
          <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
        </View>
      )}
      {isComparing ? (
        <ScrollBody query={query} gap="md">
          {notices}
          <ComparisonTable pitches={openPitches} servicesNeeded={property.servicesNeeded} />
          <EstimateFootnote property={property} />
        </ScrollBody>
      ) : (
        <PagedList
          // Accepting ends the search, and the remount scrolls up to the accepted pitch.
          key={String(property?.isSeeking)}
          query={query}
          header={notices}
          renderItem={(pitch) => (
            <ReceivedPitchCard pitch={pitch} isNew={isNew(pitch)} isSeeking={property.isSeeking} />
          )}
          emptyState={<NoPitchesState property={property} />}
          viewabilityConfig={VIEWABILITY_CONFIG}
          onViewableItemsChanged={({ viewableItems }) =>
            setVisibleIndexes(viewableItems.map(({ index }) => index))
          }
        />
      )}
    </Screen>
  );
}

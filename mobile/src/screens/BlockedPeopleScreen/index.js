import { EmptyState, PagedList, Screen } from '../../components/layout';
import { useBlocks } from '../../hooks/account/useBlocks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { BlockCard } from './components/BlockCard';

export function BlockedPeopleScreen() {
  const navigation = useAppNavigation();
  const query = useBlocks();
  return (
    <Screen title="Blocked people" query={query}>
      <PagedList
        query={query}
        renderItem={(block) => <BlockCard key={block.id} block={block} />}
        emptyState={
          <EmptyState
            subject="lantern"
            title="You haven’t blocked anyone"
            message="To block someone, open the menu on their profile, property or conversation."
            action={{ label: 'Done', onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
}

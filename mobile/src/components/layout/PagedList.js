import { FlashList } from '@shopify/flash-list';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useScreenInsets } from '../../context/ScreenInsetsContext';
import { SCROLL_VIEW_KEY_PROPS } from '../../platform/keyboardProps';
import { spacing, useTheme } from '../../theme';
import { CardListSkeleton, Column, TextButton } from '../ui';
import { ErrorState } from './ErrorState';
import { hasUsableData } from './QueryContent';
import { useRefreshControl } from './useRefreshControl';

const ItemSeparator = () => <View style={styles.separator} />;

function NextPageStatus({ query }) {
  const { colors } = useTheme();
  if (query.isFetchingNextPage) {
    return <ActivityIndicator color={colors.brand} aria-label="Loading more" />;
  }
  return (
    query.isFetchNextPageError && (
      <TextButton label="Couldn’t load more. Retry" onPress={query.fetchNextPage} />
    )
  );
}

/**
 * A virtualized list for a usePagedQuery result, with its loading, error and empty states, pull
 * to refresh and endless scrolling. Pass `items` to show something other than `query.items`.
 */
export function PagedList({
  query,
  items = query.items,
  renderItem,
  getItemKey = (item) => item.id,
  header,
  footer,
  emptyState,
  skeleton = <CardListSkeleton />,
  ...listProps
}) {
  const { bottomInset } = useScreenInsets();
  const pendingState = query.error ? (
    <ErrorState query={query} isCompact={Boolean(header)} />
  ) : (
    skeleton
  );

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
      query.fetchNextPage();
    }
  }

  return (
    <FlashList
      {...SCROLL_VIEW_KEY_PROPS}
      data={query.error?.isRefusal ? [] : items}
      renderItem={({ item, index }) => renderItem(item, index)}
      keyExtractor={getItemKey}
      ItemSeparatorComponent={ItemSeparator}
      ListHeaderComponent={header ? <Column style={styles.header}>{header}</Column> : null}
      ListEmptyComponent={hasUsableData(query) ? emptyState : pendingState}
      ListFooterComponent={
        <Column style={[styles.footer, { paddingBottom: bottomInset }]}>
          <NextPageStatus query={query} />
          {footer}
        </Column>
      }
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      refreshControl={useRefreshControl(query)}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.sm, paddingHorizontal: spacing.xl },
  header: { paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
  separator: { height: spacing.md },
});

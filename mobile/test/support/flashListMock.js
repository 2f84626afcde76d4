import { Fragment, useImperativeHandle } from 'react';
import { View } from 'react-native';

const MAX_RENDERED_ITEM_COUNT = 50;

/** Renders its items at once. Tests reach `onEndReached` through the test id `list`. */
export function FlashList({
  ref,
  data,
  renderItem,
  keyExtractor,
  ListHeaderComponent,
  ListEmptyComponent,
  ListFooterComponent,
  onEndReached,
  onStartReached,
}) {
  useImperativeHandle(ref, () => ({ scrollToEnd() {}, scrollToIndex() {}, scrollToOffset() {} }));
  return (
    <View testID="list" onEndReached={onEndReached} onStartReached={onStartReached}>
      {ListHeaderComponent}
      {data.length === 0 && ListEmptyComponent}
      {data.slice(0, MAX_RENDERED_ITEM_COUNT).map((item, index) => (
        <Fragment key={keyExtractor(item, index)}>{renderItem({ item, index })}</Fragment>
      ))}
      {ListFooterComponent}
    </View>
  );
}

import { useEffect, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';

/** Swipeable pages, each as large as the pager. `index` is controlled, so buttons can page too. */
export function PhotoPager({
  photos,
  index,
  isSwipeEnabled = true,
  onIndexChange,
  renderPhoto,
  style,
}) {
  const listRef = useRef(null);
  const visibleIndexRef = useRef(index);
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });

  useEffect(() => {
    if (index !== visibleIndexRef.current) {
      visibleIndexRef.current = index;
      listRef.current.scrollToIndex({ index, animated: false });
    }
  }, [index]);

  function handleScroll({ nativeEvent }) {
    const visibleIndex = Math.round(nativeEvent.contentOffset.x / width);
    if (photos[visibleIndex] && visibleIndex !== visibleIndexRef.current) {
      visibleIndexRef.current = visibleIndex;
      onIndexChange(visibleIndex);
    }
  }

  return (
    <View style={style} onLayout={(event) => setLayout(event.nativeEvent.layout)}>
      <FlatList
        key={width}
        ref={listRef}
        horizontal
        pagingEnabled
        scrollEnabled={isSwipeEnabled}
        showsHorizontalScrollIndicator={false}
        data={photos}
        initialScrollIndex={index}
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(data, pageIndex) => ({
          length: width,
          offset: width * pageIndex,
          index: pageIndex,
        })}
        onScroll={handleScroll}
        renderItem={({ item, index: pageIndex }) => (
          <View style={{ width, height }}>{renderPhoto(item, pageIndex)}</View>
        )}
      />
    </View>
  );
}

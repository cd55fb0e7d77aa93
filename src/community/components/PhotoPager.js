import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { PhotoBadge } from './PhotoBadge.js';

/** Pages horizontally through `photoUrls`, each drawn by `renderPhoto(index)`, with a counter. */
export function PhotoPager({ photoUrls, initialIndex = 0, renderPhoto, style }) {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [pageIndex, setPageIndex] = useState(initialIndex);

  function handleLayout({ nativeEvent: { layout } }) {
    if (layout.width > 0) setSize(layout);
  }

  function handleScroll({ nativeEvent: { contentOffset } }) {
    setPageIndex(Math.max(0, Math.round(contentOffset.x / width)));
  }

  return (
    <View style={style} onLayout={handleLayout}>
      {width > 0 && (
        <FlatList
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          data={photoUrls}
          initialScrollIndex={initialIndex}
          keyExtractor={(photoUrl) => photoUrl}
          getItemLayout={(_, index) => ({ length: width, offset: width * index, index })}
          renderItem={({ index }) => <View style={{ width, height }}>{renderPhoto(index)}</View>}
          scrollEventThrottle={16}
          onScroll={handleScroll}
        />
      )}
      {photoUrls.length > 1 && (
        <PhotoBadge label={`${Math.min(pageIndex + 1, photoUrls.length)} / ${photoUrls.length}`} />
      )}
    </View>
  );
}

// Pages through photos by swipe or by arrow button.
import { useRef, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import IconButton from '../../components/IconButton';
import { usePalette } from '../../hooks/usePalette';
import { strings } from '../../locales';
import PhotoPage from './PhotoPage';

export default function PhotoPager({ photos, index, onIndexChange }) {
  const listRef = useRef(null);
  const { width } = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const [initialIndex] = useState(index);

  function scrollByPages(pageCount) {
    listRef.current.scrollToIndex({ index: index + pageCount });
  }

  return (
    <View onLayout={(event) => setHeight(event.nativeEvent.layout.height)} style={styles.pager}>
      <FlatList
        ref={listRef}
        testID="photo-pager"
        tabIndex={0}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={photos}
        initialScrollIndex={initialIndex}
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_photos, pageIndex) => ({
          index: pageIndex,
          length: width,
          offset: width * pageIndex,
        })}
        onScroll={(event) => onIndexChange(Math.round(event.nativeEvent.contentOffset.x / width))}
        renderItem={({ item: photo, index: pageIndex }) => (
          <PhotoPage
            photoId={photo.id}
            label={strings.common.formatPhotoPosition(pageIndex + 1, photos.length)}
            size={{ width, height }}
          />
        )}
      />
      {index > 0 && (
        <ArrowButton direction="previous" icon="chevron-back" onPress={() => scrollByPages(-1)} />
      )}
      {index < photos.length - 1 && (
        <ArrowButton direction="next" icon="chevron-forward" onPress={() => scrollByPages(1)} />
      )}
    </View>
  );
}

function ArrowButton({ direction, icon, onPress }) {
  const palette = usePalette();
  return (
    <IconButton
      icon={icon}
      color="onFill"
      label={strings.boxDetail.viewer[direction]}
      onPress={onPress}
      style={[styles[direction], { backgroundColor: palette.scrim }]}
    />
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
  previous: { position: 'absolute', bottom: 16, left: 16 },
  next: { position: 'absolute', bottom: 16, right: 16 },
});

// A box's thumbnails. A press opens the photo viewer.
import { router } from 'expo-router';
import { FlatList, StyleSheet } from 'react-native';

import Card from '../../components/Card';
import StoredPhoto from '../../components/StoredPhoto';
import Touchable from '../../components/Touchable';
import { RADIUS } from '../../constants/Metrics';
import { strings } from '../../locales';

export default function BoxPhotos({ boxId, photos }) {
  return (
    <Card title={strings.boxDetail.photos}>
      <FlatList
        horizontal
        data={photos}
        initialNumToRender={4}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.content}
        renderItem={({ item: photo, index }) => (
          <Touchable
            aria-label={strings.common.formatPhotoPosition(index + 1, photos.length)}
            onPress={() => router.navigate(`/box/${boxId}/photos?photoId=${photo.id}`)}
          >
            <StoredPhoto photoId={photo.id} style={styles.thumbnail} />
          </Touchable>
        )}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -16 },
  content: { paddingHorizontal: 16, gap: 8 },
  thumbnail: { width: 120, height: 120, borderRadius: RADIUS.control },
});

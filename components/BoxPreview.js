// The content of a box card: first photo, name, number, location, item count and badges.
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../constants/Metrics';
import { strings } from '../locales';
import { isBoxShared } from '../utils/isBoxShared';
import AppText from './AppText';
import Badge from './Badge';
import Icon from './Icon';
import StoredPhoto from './StoredPhoto';

const MAX_VISIBLE_TAG_COUNT = 3;

/** `location` and `tags` are the box's resolved terms. `children` are shown below the item count. */
export default function BoxPreview({ box, location, tags = [], children }) {
  const isShared = isBoxShared(box);
  const hiddenTagCount = tags.length - MAX_VISIBLE_TAG_COUNT;
  const itemCountText = strings.common.formatItemCount(box.items.length);

  return (
    <View style={styles.preview}>
      <StoredPhoto photoId={box.photos[0]?.id} style={styles.photo} />
      <View style={styles.details}>
        <View style={styles.titleRow}>
          <AppText variant="bodyStrong" numberOfLines={2} style={styles.name}>
            {box.name}
          </AppText>
          {box.isFavorite && <Icon name="star" size={16} color="warning" style={styles.star} />}
          <AppText variant="bodyStrong" color="accentText">
            {strings.common.formatBoxNumber(box.number)}
          </AppText>
        </View>
        <View style={styles.captionRow}>
          {location && (
            <AppText variant="secondary" color="mutedText" numberOfLines={1} style={styles.location}>
              {location.name}
            </AppText>
          )}
          {location && (
            <AppText variant="secondary" color="mutedText">
              ·
            </AppText>
          )}
          <AppText variant="secondary" color="mutedText" style={styles.itemCount}>
            {itemCountText}
          </AppText>
        </View>
        {children}
        {(isShared || tags.length > 0) && (
          <View style={styles.badges}>
            {isShared && <Badge tone="accent" icon="people" label={strings.boxList.shared} />}
            {tags.slice(0, MAX_VISIBLE_TAG_COUNT).map((tag) => (
              <Badge key={tag.id} dotColor={tag.color} label={tag.name} />
            ))}
            {hiddenTagCount > 0 && <Badge label={strings.boxList.formatHiddenTagCount(hiddenTagCount)} />}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  photo: { width: 72, height: 72, borderRadius: RADIUS.thumbnail, alignSelf: 'flex-start' },
  details: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', gap: 6 },
  name: { flex: 1, minWidth: 0 },
  star: { marginTop: 2 },
  captionRow: { flexDirection: 'row', gap: 5 },
  location: { flexShrink: 1 },
  itemCount: { flexShrink: 0 },
  badges: { marginTop: 4, flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});

// The shown photo of a review. A tap highlights the outline under it. A tap anywhere else, a second tap inside
// the highlighted outline, or a long press names the object at that point.
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import AppText from '../../components/AppText';
import CompactChip from '../../components/CompactChip';
import IconButton from '../../components/IconButton';
import { CARD_GAP, GUTTER, MIN_TOUCH_SIZE, RADIUS } from '../../constants/Metrics';
import { usePalette } from '../../hooks/usePalette';
import { strings } from '../../locales';
import { fitSize } from '../../utils/fitSize';
import { findRowAtPoint } from '../../utils/review/outlines';
import OutlinedPhoto from './OutlinedPhoto';
import ScanProgress from './ScanProgress';

// The photo's largest height, as a fraction of the window's.
const HEIGHT_RATIO = 0.32;
const ENLARGED_HEIGHT_RATIO = 0.55;
const MIN_HEIGHT_LIMIT = 220;

function getHint({ rows, highlight, shownPhoto }, pendingPoints) {
  const { hints, scanAdvice } = strings.suggestions;
  if (shownPhoto.status === 'pending') return scanAdvice;
  if (shownPhoto.status === 'failed') return null;
  if (pendingPoints.length > 0) return hints.naming;
  const hasHighlightedOutline = rows.some((row) => row.id === highlight?.rowId && row.regions.length > 0);
  return hasHighlightedOutline ? hints.highlighted : hints.idle;
}

export default function PhotoPanel({ editor, pendingPoints, isEnlarged, onNamePoint, onToggleSize }) {
  const palette = usePalette();
  const windowSize = useWindowDimensions();
  const { photos, shownPhoto, rows, highlight } = editor;
  const { nextPhotoHint, shrinkPhoto, enlargePhoto } = strings.suggestions;
  const photoIndex = photos.indexOf(shownPhoto);
  const maxWidth = windowSize.width - 2 * GUTTER;
  const maxHeight = Math.max(
    windowSize.height * (isEnlarged ? ENLARGED_HEIGHT_RATIO : HEIGHT_RATIO),
    MIN_HEIGHT_LIMIT,
  );
  const size = fitSize(shownPhoto, { width: maxWidth, height: maxHeight });
  const canToggleSize = isEnlarged || size.width < maxWidth - GUTTER;

  function namePoint(point) {
    if (shownPhoto.status === 'scanned') onNamePoint(point);
  }

  function handlePress(point) {
    const row = findRowAtPoint(rows, shownPhoto.id, point);
    if (row && row.id !== highlight?.rowId) editor.highlightRow(row);
    else namePoint(point);
  }

  function cancelScan() {
    editor.changePhoto(shownPhoto.id, { status: 'failed', errorCode: 'canceled' });
  }

  return (
    <View style={styles.panel}>
      <View style={[styles.photoArea, { backgroundColor: palette.fieldFill }]}>
        <OutlinedPhoto
          photoId={shownPhoto.id}
          size={size}
          rows={rows}
          highlight={highlight}
          pendingPoints={pendingPoints}
          onPress={handlePress}
          onLongPress={namePoint}
        />
        {shownPhoto.status === 'pending' && <ScanProgress onCancel={cancelScan} />}
      </View>
      <View style={styles.toolbar}>
        <AppText variant="caption" color="mutedText" maxFontSizeMultiplier={1.3} style={styles.hint}>
          {getHint(editor, pendingPoints)}
        </AppText>
        {photos.length > 1 && (
          <CompactChip
            label={strings.common.formatPhotoPosition(photoIndex + 1, photos.length)}
            accessibilityHint={nextPhotoHint}
            onPress={() => editor.showPhoto(photos[(photoIndex + 1) % photos.length].id)}
          />
        )}
        {canToggleSize && (
          <IconButton
            icon={isEnlarged ? 'contract-outline' : 'expand-outline'}
            size={20}
            color="accentText"
            label={isEnlarged ? shrinkPhoto : enlargePhoto}
            onPress={onToggleSize}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: CARD_GAP },
  photoArea: { minHeight: 150, borderRadius: RADIUS.control, alignItems: 'center', justifyContent: 'center' },
  toolbar: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 4 },
  hint: { flex: 1 },
});
